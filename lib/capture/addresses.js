// A page can post anything, so nothing that it says is trusted.
const MAX_MESSAGE_LENGTH = 20e6;
const MAX_VERSIONS = 8;
const INLINE_IMAGE = /^data:image\/[\w.+-]+;base64,/i;

export const isWebAddress = (url) => /^https?:\/\/[^\s/]+\S*$/i.test(url);

export const inlineDataOf = (url) =>
  INLINE_IMAGE.test(url) ? url.replace(INLINE_IMAGE, '') : null;

/** The image addresses in a page's message that may be used. */
export function urlsInMessage(text) {
  if (text.length > MAX_MESSAGE_LENGTH) return [];
  try {
    return JSON.parse(text)
      .urls.filter(
        (url) =>
          typeof url === 'string' &&
          (isWebAddress(url) || INLINE_IMAGE.test(url)),
      )
      .slice(0, MAX_VERSIONS);
  } catch {
    return [];
  }
}

/** What was typed in the address bar as a web address, or null. Nothing is searched for. */
export function addressOf(typed) {
  const text = typed.trim();
  if (isWebAddress(text)) return text;
  return /^[^\s/:]+\.[^\s/:]+(:\d+)?([/?#]\S*)?$/.test(text)
    ? `https://${text}`
    : null;
}

/** The last part of an address, as a person would read it. */
export function fileNameOf(url) {
  const last = url.split(/[?#]/)[0].split('/').filter(Boolean).at(-1);
  try {
    return decodeURIComponent(last);
  } catch {
    return last;
  }
}
