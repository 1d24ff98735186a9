import {createMemoryFileSystem} from '../../test/fakes/createMemoryFileSystem.js';

async function startFileWorker() {
  const {serviceWorker} = navigator;
  await serviceWorker.register('/fileWorker.js');
  const {active} = await serviceWorker.ready;
  if (!serviceWorker.controller) {
    await new Promise(resolve => {
      serviceWorker.addEventListener('controllerchange', resolve, {once: true});
      active.postMessage('claim');
    });
  }
}

/** Keeps files in the browser's Cache Storage, so that they survive a reload. */
export async function createPreviewFileSystem() {
  await startFileWorker();
  const cache = await caches.open('files');
  return createMemoryFileSystem({
    rootUri: `${location.origin}/files`,
    files: {
      get: async uri => (await cache.match(uri))?.bytes(),
      has: async uri => (await cache.match(uri)) !== undefined,
      set: (uri, bytes) => cache.put(uri, new Response(bytes)),
      delete: uri => cache.delete(uri),
      keys: async () => (await cache.keys()).map(request => request.url),
    },
  });
}
