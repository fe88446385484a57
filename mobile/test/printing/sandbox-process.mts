// The stand-in printer, for Jest, which cannot load the sandbox into its own process.
import { startSandbox } from "@pos/sandbox/sandbox";

const { url, printerPort } = await startSandbox();
process.send!({ url, printerPort });
process.on("disconnect", () => process.exit());
