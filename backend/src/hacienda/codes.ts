import type { Document, OfficialType, PaymentMethod } from "@pos/core/api/documents";
import type { IdType } from "@pos/core/api/fields";
import type { TaxRate } from "@pos/core/units";

export const idTypeCodes: Record<IdType, string> = { physical: "01", legal: "02", DIMEX: "03", NITE: "04" };

/** A rate of 0 is "exempt". The other zero-rate codes are for sales that a shop does not make. */
export const rateCodes: Record<TaxRate, string> = { 0: "10", 1: "02", 2: "03", 4: "04", 13: "08" };

export const paymentCodes: Record<PaymentMethod, string> = {
	cash: "01",
	card: "02",
	transfer: "04",
	sinpe: "06",
};

export const rootNames: Record<OfficialType, string> = {
	ticket: "TiqueteElectronico",
	invoice: "FacturaElectronica",
	creditNote: "NotaCreditoElectronica",
	debitNote: "NotaDebitoElectronica",
};

export const referenceCodes: Record<NonNullable<Document["reference"]>["purpose"], string> = {
	cancels: "01",
	addsCharges: "02",
	returnsGoods: "06",
	replacesRejected: "16",
};

export const VAT = "01";
export const OTHER = "99";
