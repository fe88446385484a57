import { type Session, type User, userSchema } from "@pos/core/api/access";
import { type CompanyReply, companySchema } from "@pos/core/api/company";
import { may, type Permission } from "@pos/core/permissions";
import { useRef } from "react";
import { z } from "zod";
import { create } from "zustand";
import { persist } from "zustand/middleware";
import { persisted } from "@/lib/storage";

const storedSchema = z.object({
	token: z.string().nullable(),
	user: userSchema.nullable(),
	company: companySchema.extend({ publicUrl: z.string().nullable() }).nullable(),
});

type SessionState = z.output<typeof storedSchema> & {
	/** Why the last session ended, for the sign-in page to say. */
	ended: "expired" | "signedOut" | null;
};

const nobody: SessionState = { token: null, user: null, company: null, ended: null };

/** Kept on the device, so that the app opens with no connection. */
export const useSession = create<SessionState>()(persist(() => nobody, persisted("session", storedSchema)));

export const startSession = (session: Session): void => void useSession.setState({ ...nobody, ...session });

export const endSession = (ended: NonNullable<SessionState["ended"]>): void =>
	void useSession.setState({ ...nobody, ended });

/** A screen can render once more while the session ends, and then still gets what it had. */
function useLastPresent<Value>(value: Value | null): Value {
	const last = useRef(value);
	if (value) last.current = value;
	if (!last.current) throw new Error("This part of the app needs a signed-in user and a company");
	return last.current;
}

export const useUser = (): User => useLastPresent(useSession((session) => session.user));

export const useCompany = (): CompanyReply => useLastPresent(useSession((session) => session.company));

export const useMay = (permission: Permission): boolean => may(useUser().role, permission);
