/* global self, caches, fetch, Response */

// An image view does its own fetching, so only a service worker can take its connection away.

self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));

self.addEventListener('fetch', (event) => {
  const { request } = event;
  if (request.destination !== 'image' || !request.url.includes('/media/')) return;
  event.respondWith(
    caches.has('airplane-mode').then((isOn) => (isOn ? Response.error() : fetch(request))),
  );
});
