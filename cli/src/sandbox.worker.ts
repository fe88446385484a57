import { parentPort, workerData } from "node:worker_threads";
import { startSandbox } from "@pos/sandbox/sandbox";

const { url, haciendaUrl, smtpUrl, printerPort } = await startSandbox({ port: workerData });
parentPort?.postMessage({ url, haciendaUrl, smtpUrl, printerPort });
