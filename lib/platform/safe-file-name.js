// File systems allow 255 bytes a name.
const MAX_STEM_BYTES = 240;
const byteLength = (text) => new TextEncoder().encode(text).length;

/** The nearest name that is one plain file on any file system. */
export function safeFileName(name) {
  const plain = name.replace(/[\p{Cc}/\\:*?"<>|]|^\.+/gu, '_');
  const extension = /\.\w{1,8}$/.exec(plain)?.[0] ?? '';
  const stem = [...plain.slice(0, plain.length - extension.length)].slice(
    0,
    MAX_STEM_BYTES,
  );
  while (byteLength(stem.join('')) > MAX_STEM_BYTES) stem.pop();
  return `${stem.join('')}${extension}`;
}
