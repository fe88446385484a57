// The build puts `RELEASE` and `FILES` above this text. The page always comes from the newest release that was
// stored whole, so an update cut off midway changes nothing, and the app never goes back to an older release.

const PREFIX = "hardware-pos-";
const CACHE = PREFIX + RELEASE;
const addressOf = (file) => new URL(file, self.registration.scope).href;

async function storeRelease() {
	const cache = await caches.open(CACHE);
	await cache.addAll(FILES.map((file) => new Request(addressOf(file), { cache: "no-cache" })));
	await self.skipWaiting();
}

/** The release before this one stays, because an open page may still ask for a part of it. */
async function takeOver() {
	const older = (await caches.keys()).filter((name) => name.startsWith(PREFIX) && name !== CACHE);
	await Promise.all(older.slice(0, -1).map((name) => caches.delete(name)));
	await self.clients.claim();
}

async function answer(request) {
	const address = request.mode === "navigate" ? addressOf("index.html") : request.url;
	const options = { ignoreVary: true, ignoreSearch: true };
	const stored =
		(await caches.match(address, { ...options, cacheName: CACHE })) ?? (await caches.match(address, options));
	return stored ?? fetch(request);
}

self.addEventListener("install", (event) => event.waitUntil(storeRelease()));

self.addEventListener("activate", (event) => event.waitUntil(takeOver()));

self.addEventListener("fetch", (event) => {
	if (event.request.method === "GET" && event.request.url.startsWith(self.registration.scope))
		event.respondWith(answer(event.request));
});
