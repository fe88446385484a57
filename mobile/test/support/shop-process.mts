// A real server and sandbox with one of each record, for Jest, which cannot load the backend into its own process.
import { randomUUID } from "node:crypto";
import { openShop } from "../../../backend/test/support/shop";

const shop = await openShop();
const product = await shop.addProduct({ name: "Tornillo de prueba" });
const supplier = await shop.addContact({ kind: "supplier" });
const sale = await shop.sell([{ productId: product.id, qty: 1 }]);
const purchase = await shop.owner.post("/purchases", {
	id: randomUUID(),
	supplierId: supplier.id,
	lines: [{ productId: product.id, qty: 5, unitCost: 600 }],
});
await shop.anonymous.post("/stock-inquiries", { productId: product.id, contact: "cliente@example.com" });
const [inquiry] = (await shop.owner.get("/stock-inquiries")).items;
const campaign = await shop.owner.post("/campaigns/send", { subject: "Oferta", body: "Hola, {name}" });

process.send!({
	url: shop.url,
	sandboxUrl: shop.standIns.url,
	owner: { token: shop.owner.token, user: shop.owner.user },
	ids: {
		contactId: supplier.id,
		campaignId: campaign.id,
		productId: product.id,
		documentId: sale.id,
		purchaseId: purchase.id,
		inquiryId: inquiry.id,
	},
});
process.on("disconnect", () => shop.close().finally(() => process.exit()));
