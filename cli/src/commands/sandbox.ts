import { startSandboxProcess } from "../sandbox-process";
import type { Settings } from "../settings";
import { explainPort } from "./explain-port";

export async function runSandbox({ sandboxPort }: Settings): Promise<void> {
	const { url, haciendaUrl, smtpUrl } = await startSandboxProcess(sandboxPort).catch(
		explainPort("SANDBOX_PORT", sandboxPort),
	);
	console.log(`The sandbox is running at ${url}/. Start each server on this machine with
  SANDBOX_URLS=${[url, haciendaUrl, smtpUrl].join()}`);
}
