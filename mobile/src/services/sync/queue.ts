import type { NewContact } from "@pos/core/api/contacts";
import type { Document, DocumentRequest } from "@pos/core/api/documents";
import { useStore } from "zustand";
import { engine } from "./engine";
import type { OutboxState } from "./Outbox";
import type { ContactOutcome, DocumentOutcome } from "./SyncEngine";

// Each of these stores its item first, then waits up to 2 s for the server. A refusal in that time is thrown and
// nothing stays queued; so is `device_storage_failed`. With no answer the item is sent later.

/** For tickets, invoices and quotes. Credit and debit notes need a connection and go straight to the API. */
export const submitDocument = (request: DocumentRequest, preview: Document): Promise<DocumentOutcome> =>
	engine.submitDocument(request, preview);

export const submitContact = (contact: NewContact): Promise<ContactOutcome> => engine.submitContact(contact);

/** The document may itself still be queued. */
export const submitDocumentEmail = (documentId: string, to: string): Promise<{ kind: "sent" | "queued" }> =>
	engine.submitDocumentEmail(documentId, to);

export const useQueue = (): OutboxState => useStore(engine.outbox.state);
