// Serves the preview's simulated file system, so that images load from their URIs as on a phone.
self.addEventListener('message', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  if (!new URL(event.request.url).pathname.startsWith('/files/')) return;
  event.respondWith(
    self.caches
      .match(event.request.url)
      .then((response) => response ?? new Response(null, { status: 404 })),
  );
});
