import { serveInWorker } from "../workers/serve";
import { readCabysFile } from "./cabys-file";

serveInWorker(readCabysFile);
