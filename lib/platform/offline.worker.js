// The service worker. The build defines FILES, every file of the app, and VERSION.
/* global FILES, VERSION */

async function store() {
  await (await caches.open(VERSION)).addAll(FILES);
  await globalThis.skipWaiting();
}

async function dropOlderVersions() {
  const older = (await caches.keys()).filter((name) => name !== VERSION);
  await Promise.all(older.map((name) => caches.delete(name)));
  await globalThis.clients.claim();
}

// The server comes first, so that a new build shows at the next load.
const answer = (request) =>
  fetch(request).catch(
    async () =>
      (await caches.match(request, {ignoreSearch: true})) ?? Response.error(),
  );

globalThis.addEventListener('install', (event) => event.waitUntil(store()));
globalThis.addEventListener('activate', (event) =>
  event.waitUntil(dropOlderVersions()),
);
globalThis.addEventListener('fetch', (event) =>
  event.respondWith(answer(event.request)),
);
