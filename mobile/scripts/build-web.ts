import { join } from "node:path";
import { addServiceWorker } from "./add-service-worker";
import { appFolder, expo } from "./expo";

const quick = process.argv.includes("--quick");

expo(["export", "--platform", "web", "--output-dir", "dist", ...(quick ? ["--no-minify"] : [])]);
addServiceWorker(join(appFolder, "dist"));
