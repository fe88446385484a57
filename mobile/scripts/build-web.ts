import { expo } from "./expo";

const quick = process.argv.includes("--quick");

expo(["export", "--platform", "web", "--output-dir", "dist", ...(quick ? ["--no-minify"] : [])]);
