import { writeFileSync } from "node:fs";
import { join } from "node:path";
import { brotliCompressSync, gzipSync } from "node:zlib";
import tailwindcss from "@tailwindcss/vite";
import react from "@vitejs/plugin-react";
import { defineConfig, type Plugin } from "vite";

/** The server sends these twins as they are, so it spends no time compressing. */
const precompress: Plugin = {
	name: "precompress",
	writeBundle({ dir = "" }, bundle) {
		for (const file of Object.values(bundle).filter(({ fileName }) => /\.(js|css)$/.test(fileName))) {
			const content = file.type === "chunk" ? file.code : file.source;
			writeFileSync(join(dir, `${file.fileName}.br`), brotliCompressSync(content));
			writeFileSync(join(dir, `${file.fileName}.gz`), gzipSync(content, { level: 9 }));
		}
	},
};

export default defineConfig({
	base: "/tienda/",
	plugins: [react(), tailwindcss(), precompress],
	build: { modulePreload: false },
});
