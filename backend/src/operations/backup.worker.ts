import { serveInWorker } from "../workers/serve";
import { copyDatabase } from "./copy-database";

serveInWorker(copyDatabase);
