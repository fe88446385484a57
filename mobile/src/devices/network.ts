/** A phone learns that the network is gone from the stream, and tries again by itself. */
export function watchNetwork(_onChange: (online: boolean) => void): () => void {
	return () => undefined;
}
