import { fireEvent, screen, waitFor } from "@testing-library/react-native";
import axios from "axios";
import { renderApp, shopForFile, sizes } from "./support/renderApp";

const shop = shopForFile();

test("a sale goes from the search field to the change on a native tablet", async () => {
	const server = axios.create({
		baseURL: shop.url,
		headers: { authorization: `Bearer ${shop.owner.token}` },
	});
	const product = {
		name: "Serrucho",
		internalCode: "SER-20",
		cabys: "4294401030100",
		price: 4000,
		stock: 10,
	};
	const { id } = (await server.post("/products", product)).data;
	renderApp(shop, { path: "sale", size: sizes.tablet });
	const search = await screen.findByLabelText("Buscar producto");
	await screen.findByText("En vivo");

	fireEvent.changeText(search, "SER-20");
	fireEvent(search, "submitEditing");
	await waitFor(() => expect(screen.getByTestId("order-total")).toHaveTextContent(/₡4\s520,00/));
	fireEvent(search, "submitEditing");
	for (const key of ["5", "000"]) fireEvent.press(await screen.findByRole("button", { name: key }));
	fireEvent(screen.getByLabelText("Efectivo recibido"), "submitEditing");

	expect(await screen.findByTestId("done-change")).toHaveTextContent(/₡480,00/);
	await screen.findByText("Aceptado");
	expect((await server.get(`/stock/${id}`)).data.quantityRemaining).toBe(9);
});
