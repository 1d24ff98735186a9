// Serves the preview's stored files, so that an Image loads them by URI as it does on a phone.

self.addEventListener('install', () => self.skipWaiting());

self.addEventListener('message', event =>
  event.waitUntil(self.clients.claim()),
);

self.addEventListener('fetch', event => {
  if (new URL(event.request.url).pathname.startsWith('/files/')) {
    event.respondWith(
      caches
        .match(event.request)
        .then(response => response ?? new Response(null, {status: 404})),
    );
  }
});
