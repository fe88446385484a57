import Big from "big.js";
import { all, type Element, textAt } from "./element";
import { codes, type Finding, fault } from "./finding";

const zero = new Big(0);
const hundredth = new Big("0.01");
/** Room for partial refunds, which are differences of rounded amounts. */
const step = new Big("0.00005");
const rateOfCode: Record<string, number> = {
	"01": 0,
	"02": 1,
	"03": 2,
	"04": 4,
	"08": 13,
	"09": 0.5,
	"10": 0,
	"11": 0,
};
const buckets = {
	Gravado: { goods: "TotalMercanciasGravadas", services: "TotalServGravados" },
	Exento: { goods: "TotalMercanciasExentas", services: "TotalServExentos" },
	Exonerado: { goods: "TotalMercExonerada", services: "TotalServExonerado" },
	NoSujeto: { goods: "TotalMercNoSujeta", services: "TotalServNoSujeto" },
};
const bucketOfCode: Record<string, keyof typeof buckets> = {
	"10": "Exento",
	"01": "NoSujeto",
	"11": "NoSujeto",
};
const creditConditions = ["02", "10"];

function sum(amounts: Big[]): Big {
	return amounts.reduce((total, amount) => total.plus(amount), zero);
}

function amountAt(from: Element, path: string): Big {
	return sum(all(from, path).map(({ text }) => new Big(text)));
}

class Tally extends Map<string, Big> {
	of(name: string): Big {
		return this.get(name) ?? zero;
	}

	add(name: string, amount: Big): void {
		this.set(name, this.of(name).plus(amount));
	}
}

/** Does a document's arithmetic again from its XML. It knows VAT only. */
class Audit {
	readonly faults: Finding[] = [];
	private readonly totals = new Tally();
	private readonly taxByRate = new Tally();

	line(line: Element): void {
		const at = (path: string): Big => amountAt(line, path);
		const [gross, discount, net] = [at("MontoTotal"), at("Descuento/MontoDescuento"), at("SubTotal")];
		const [rate, points] = [at("Impuesto/Tarifa"), at("Impuesto/Exoneracion/TarifaExonerada")];
		const [rateCode, tax] = [textAt(line, "Impuesto/CodigoTarifaIVA"), at("ImpuestoNeto")];
		const worth = at("Cantidad").times(at("PrecioUnitario"));
		const onePoint = net.times(hundredth);
		if (worth.eq(zero)) this.fail(line, "la cantidad y el precio unitario deben ser mayores que cero");
		if (!rate.eq(rateOfCode[rateCode] ?? -1))
			this.fail(line, `la Tarifa no corresponde al CodigoTarifaIVA '${rateCode}'`);
		if (points.gt(rate)) this.fail(line, "la TarifaExonerada supera la Tarifa");
		this.expect(line, "MontoTotal", worth, codes.invalid, step);
		this.expect(line, "SubTotal", gross.minus(discount));
		this.expect(line, "BaseImponible", net, codes.taxBase);
		this.expect(line, "Impuesto/Monto", onePoint.times(rate), codes.invalid, step);
		this.expect(line, "Impuesto/Exoneracion/MontoExoneracion", onePoint.times(points), codes.invalid, step);
		this.expect(line, "ImpuestoAsumidoEmisorFabrica", zero, codes.assumedTax);
		this.expect(
			line,
			"ImpuestoNeto",
			at("Impuesto/Monto").minus(at("Impuesto/Exoneracion/MontoExoneracion")),
		);
		this.expect(line, "MontoTotalLinea", net.plus(tax));

		const kind = textAt(line, "CodigoCABYS") >= "5" ? "services" : "goods";
		const exempted = points.gt(zero) && rate.gt(zero) ? gross.times(points).div(rate) : zero;
		this.totals.add(buckets.Exonerado[kind], exempted);
		this.totals.add(buckets[bucketOfCode[rateCode] ?? "Gravado"][kind], gross.minus(exempted));
		this.totals.add("TotalVenta", gross);
		this.totals.add("TotalDescuentos", discount);
		this.totals.add("TotalImpuesto", tax);
		this.taxByRate.add(rateCode, tax);
	}

	summary(summary: Element, lineCount: number): void {
		const at = (path: string): Big => amountAt(summary, path);
		for (const [name, { goods, services }] of Object.entries(buckets)) {
			for (const path of [goods, services])
				this.expect(summary, path, this.totals.of(path), codes.bucketTotal, step.times(lineCount));
			this.expect(summary, `Total${name}`, at(goods).plus(at(services)), codes.bucketTotal);
		}
		this.expect(summary, "TotalVenta", sum(Object.keys(buckets).map((name) => at(`Total${name}`))));
		for (const path of ["TotalVenta", "TotalDescuentos", "TotalImpuesto"])
			this.expect(summary, path, this.totals.of(path));
		this.expect(summary, "TotalVentaNeta", at("TotalVenta").minus(at("TotalDescuentos")));
		this.expect(
			summary,
			"TotalComprobante",
			sum(["TotalVentaNeta", "TotalImpuesto", "TotalOtrosCargos"].map(at)),
		);
		if (textAt(summary, "CodigoTipoMoneda/CodigoMoneda") === "CRC")
			this.expect(summary, "CodigoTipoMoneda/TipoCambio", new Big(1));
	}

	breakdown(summary: Element): void {
		const stated = new Tally();
		for (const row of all(summary, "TotalDesgloseImpuesto"))
			stated.add(textAt(row, "CodigoTarifaIVA"), amountAt(row, "TotalMontoImpuesto"));
		for (const rateCode of new Set([...this.taxByRate.keys(), ...stated.keys()])) {
			const row = `TotalDesgloseImpuesto de la tarifa '${rateCode}'`;
			if (!stated.has(rateCode)) this.fail(summary, `falta el ${row}`, codes.missingBreakdown);
			else if (!stated.of(rateCode).eq(this.taxByRate.of(rateCode)))
				this.fail(summary, `el ${row} no coincide con las líneas`, codes.wrongBreakdown);
		}
	}

	payments(summary: Element, condition: string, creditDays: number): void {
		const payments = all(summary, "MedioPago");
		const isOnCredit = creditConditions.includes(condition);
		if (isOnCredit && creditDays === 0)
			this.fail(summary, "una venta a crédito requiere un PlazoCredito mayor que cero");
		if (!isOnCredit && condition !== "08" && payments.length === 0)
			this.fail(summary, "una venta de contado requiere un MedioPago", codes.missingPayment);
		if (payments.length > 1 || textAt(summary, "MedioPago/TotalMedioPago"))
			this.expect(summary, "MedioPago/TotalMedioPago", amountAt(summary, "TotalComprobante"));
	}

	private expect(from: Element, path: string, right: Big, code: number = codes.invalid, slack = zero): void {
		const stated = amountAt(from, path);
		if (stated.minus(right).abs().gt(slack))
			this.fail(from, `${path} es ${stated.toFixed(5)} y debería ser ${right.toFixed(5)}`, code);
	}

	private fail(where: Element, what: string, code?: number): void {
		const line = textAt(where, "NumeroLinea");
		this.faults.push(fault(`En ${line ? `la línea ${line}` : "el resumen"}, ${what}.`, code));
	}
}

export function amountFaults(root: Element): Finding[] {
	const audit = new Audit();
	const lines = all(root, "DetalleServicio/LineaDetalle");
	for (const line of lines) audit.line(line);
	for (const summary of all(root, "ResumenFactura")) {
		audit.summary(summary, lines.length);
		audit.breakdown(summary);
		audit.payments(summary, textAt(root, "CondicionVenta"), Number(textAt(root, "PlazoCredito")));
	}
	return audit.faults;
}
