import { serveInWorker } from "../workers/serve";
import { readSupplierXml } from "./read-xml";

serveInWorker(readSupplierXml);
