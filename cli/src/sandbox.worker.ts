import { startSandbox } from "@pos/sandbox/sandbox";
import type { SandboxReport } from "./sandbox-process";

// However the server ends, even by a kill, its channel closes.
process.once("disconnect", () => process.exit());

const report = await startSandbox({ port: Number(process.argv[2]) }).then(
	({ url, haciendaUrl, smtpUrl }): SandboxReport => ({ addresses: { url, haciendaUrl, smtpUrl } }),
	({ message, code, syscall }: NodeJS.ErrnoException): SandboxReport => ({
		failure: { message, code, syscall },
	}),
);
process.send?.(report);
