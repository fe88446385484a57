const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);
// In the browser, SQLite and the barcode reader are WebAssembly files that the shop's own server delivers.
config.resolver.assetExts.push("wasm");

module.exports = config;
