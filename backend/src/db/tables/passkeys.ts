export interface PasskeysTables {
	passkeys: {
		id: string;
		credentialId: string;
		userId: string;
		name: string;
		publicKey: Buffer;
		counter: number;
		createdAt: number;
		lastUsedAt: number | null;
	};
	spentChallenges: { signature: string; expiresAt: number };
}
