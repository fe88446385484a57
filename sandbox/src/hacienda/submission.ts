import { z } from "zod";

const party = z.object({
	tipoIdentificacion: z.string().regex(/^0[1-6]$/),
	numeroIdentificacion: z.string().min(1).max(20),
});

/** The JSON that wraps a signed file on its way to Hacienda. */
export const submissionSchema = z.object({
	clave: z.string().regex(/^[a-zA-Z0-9]{50}$/),
	fecha: z.string().regex(/^\d{4}-\d\d-\d\dT\d\d:\d\d:\d\d/),
	emisor: party,
	receptor: party.optional(),
	consecutivoReceptor: z
		.string()
		.regex(/^\d{20}$/)
		.optional(),
	comprobanteXml: z.base64().min(1),
});
export type Submission = z.output<typeof submissionSchema>;
