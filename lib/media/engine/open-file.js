// The built-in hash is the fastest, but takes a copy of all that it hashes.
const SMALL_FILE = 64 * 2 ** 20;

const toHex = (buffer) =>
  Array.from(new Uint8Array(buffer), (byte) =>
    byte.toString(16).padStart(2, '0'),
  ).join('');

/** A stored file. Once read whole, its hash and decoder share the bytes. */
export function openFile({size, modified, url, read, readAll, hashInSlices}) {
  let whole = null;
  const bytes = () => {
    whole ??= readAll();
    return whole;
  };

  return {
    size,
    modified,
    // Only in the phone's WebView.
    url,
    bytes,

    /** A range that runs past the end is cut short. */
    async read(start, end) {
      const range = [Math.min(start, size), Math.min(end, size)];
      return whole ? (await bytes()).subarray(...range) : read(...range);
    },

    async sha256(onSlice) {
      return whole && size <= SMALL_FILE && crypto.subtle
        ? toHex(await crypto.subtle.digest('SHA-256', await bytes()))
        : hashInSlices(onSlice);
    },
  };
}

/** What `openFile` needs, for a small file whose bytes are at hand. */
export function inMemory(bytes) {
  return {
    size: bytes.length,
    read: async (start, end) => bytes.subarray(start, end),
    readAll: async () => bytes,
    hashInSlices: async () =>
      toHex(await crypto.subtle.digest('SHA-256', bytes)),
  };
}
