export const roles = ["owner", "cashier", "clerk"] as const;
export type Role = (typeof roles)[number];

/** Who may do what. Every route names one of these, and the app hides what a role lacks. */
export const permissions = {
	/** Look up products and stock, answer inquiries, keep contacts. */
	attend: ["owner", "cashier", "clerk"],
	/** Sell, quote, see documents; discount and refund within limits. */
	sell: ["owner", "cashier"],
	/** Keep products and stock, purchases, expenses and supplier invoices; see cost. */
	keepStock: ["owner", "clerk"],
	/** Company-wide figures, marketing, staff, company and tax settings. */
	manage: ["owner"],
} as const satisfies Record<string, readonly Role[]>;
export type Permission = keyof typeof permissions;

export const may = (role: Role, permission: Permission): boolean =>
	(permissions[permission] as readonly Role[]).includes(role);

export interface Limits {
	role: Role;
	maxDiscountPct: number;
	/** In the company's currency, over all the credit notes of one document. */
	maxRefundAmount: number;
}

export const coversDiscount = (user: Limits, percent: number): boolean =>
	user.role === "owner" || percent <= user.maxDiscountPct;

export const coversRefund = (user: Limits, amount: number): boolean =>
	user.role === "owner" || amount <= user.maxRefundAmount;
