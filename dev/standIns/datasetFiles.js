// Stands in for src/device/datasetFiles.js, on the browser's Cache Storage.
const openCache = () => caches.open('nightlot-datasets');

export const datasetFiles = {
  async downloadFile(url, fileName, { signal, onProgress }) {
    const response = await fetch(url, { signal });
    if (!response.ok) throw new Error(`HTTP ${response.status}`);
    let bytesWritten = 0;
    const progressStream = new TransformStream({
      transform(chunk, controller) {
        bytesWritten += chunk.length;
        onProgress({ bytesWritten });
        controller.enqueue(chunk);
      },
    });
    const cache = await openCache();
    await cache.put(`/${fileName}`, new Response(response.body.pipeThrough(progressStream)));
  },

  async readFile(fileName) {
    const cache = await openCache();
    const response = await cache.match(`/${fileName}`);
    if (!response) throw new Error(`No file is named ${fileName}`);
    return new Uint8Array(await response.arrayBuffer());
  },

  async deleteFilesExcept(retainedFileName) {
    const cache = await openCache();
    for (const request of await cache.keys()) {
      if (!request.url.endsWith(`/${retainedFileName}`)) await cache.delete(request);
    }
  },
};
