/** Metro gives an asset's address on the web. */
declare module "*.wasm" {
	const url: string;
	export default url;
}
