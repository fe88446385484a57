import { serveInWorker } from "../workers/serve";
import { prepareLogo } from "./prepare-logo";

serveInWorker(prepareLogo);
