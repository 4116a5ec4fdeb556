import {readUrl} from './assets';

// A multiple of three, so that chunks of base64 can simply be joined.
const CHUNK_BYTES = 384 * 1024;

export const toBase64 = (blob) =>
  new Promise((resolve, reject) => {
    const reader = new FileReader();
    reader.onload = () => resolve(reader.result.split(',')[1] ?? '');
    reader.onerror = () => reject(reader.error);
    reader.readAsDataURL(blob);
  });

/** The library folder as the phone's WebView reaches it. `ask` calls the app. */
export function createBridgeStorage(ask) {
  let lastTicket = 0;

  async function readRange(path, start, end) {
    const bytes = new Uint8Array(end - start);
    for (let at = start; at < end; at += CHUNK_BYTES) {
      const range = {start: at, end: Math.min(end, at + CHUNK_BYTES)};
      const text = atob(await ask('read', {path, ...range}));
      for (let i = 0; i < text.length; i++) {
        bytes[at - start + i] = text.charCodeAt(i);
      }
    }
    return bytes;
  }

  async function write(path, blob) {
    const ticket = ++lastTicket;
    let end = 0;
    do {
      const base64 = await toBase64(blob.slice(end, end + CHUNK_BYTES));
      end += CHUNK_BYTES;
      await ask('write', {ticket, path, base64, last: end >= blob.size});
    } while (end < blob.size);
  }

  return {
    async open(path) {
      const {size, modified, url} = await ask('stat', {path});
      return {
        size,
        modified,
        url,
        read: (start, end) => readRange(path, start, end),
        readAll: () => readUrl(url),
        hashInSlices: () => ask('hash', {path}),
      };
    },

    readAll: async (path) => readUrl((await ask('stat', {path})).url),

    exists: (path) => ask('exists', {path}),

    write,

    async writeOnce(path, blob) {
      if (!(await ask('exists', {path}))) await write(path, blob);
    },

    async writeInPieces(path, use) {
      await ask('write', {ticket: ++lastTicket, path, base64: '', last: true});
      await use(async (bytes) => {
        for (let at = 0; at < bytes.length; at += CHUNK_BYTES) {
          const chunk = new Blob([bytes.subarray(at, at + CHUNK_BYTES)]);
          await ask('append', {path, base64: await toBase64(chunk)});
        }
      });
    },
  };
}
