import { currentCompany } from "@pos/backend/company/company";
import { startServer } from "@pos/backend/server";
import { Problem } from "../problem";
import { startSandboxProcess } from "../sandbox-process";
import type { Settings } from "../settings";

const explainPort =
	(setting: string, port: number) =>
	(error: NodeJS.ErrnoException): never => {
		if (error.code === "EADDRINUSE")
			throw new Problem(`Port ${port} is taken. Stop what uses it, or set ${setting} to another.`);
		if (error.syscall === "listen")
			throw new Problem(`Cannot listen there. Check HOST and ${setting}: ${error.message}`);
		throw error;
	};

export async function serve({ sandboxPort, ...settings }: Settings): Promise<void> {
	const sandbox = await startSandboxProcess(sandboxPort).catch(
		explainPort("PORT or SANDBOX_PORT", sandboxPort),
	);
	const server = await startServer({ ...settings, sandbox }).catch(explainPort("PORT", settings.port));

	async function closeSandboxIfLive(): Promise<boolean> {
		const isLive = (await currentCompany(server.context))?.env === "production";
		if (isLive) sandbox.close();
		return isLive;
	}
	server.context.database.onSignal("company", closeSandboxIfLive);

	for (const signal of ["SIGINT", "SIGTERM"])
		process.once(signal, () => server.close().then(() => process.exit(0)));

	const url = settings.publicUrl ?? server.url;
	console.log(
		`Hardware POS is running.\n  Open the app   ${url}/app/\n  Public page    ${url}/tienda/\n  API reference  ${url}/docs`,
	);
	if (!(await closeSandboxIfLive()))
		console.log(`  Sandbox        ${sandbox.url}/  (practice mailbox, Hacienda and printer)`);
}
