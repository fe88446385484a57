// The server runs in this process, so that signals sent to `npm start` reach it.
import "./prepare.mjs";

await import(new URL("../cli/dist/main.js", import.meta.url).href);
