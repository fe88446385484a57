import { serveInWorker } from "../workers/serve";
import { renderDocumentPdf } from "./render-pdf";

serveInWorker(renderDocumentPdf);
