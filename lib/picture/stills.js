import {ImageDecoder} from '../media';

// A still is a JPEG of a few hundred KB.
const KEPT = 32;

/**
 * Opens a video or a PDF as its numbered pictures. Resolves to what
 * `ImageDecoder.openSequence` found, with the ways to get and save a still.
 * A still stands in for a reference wherever a picture is drawn. It and the
 * password are only ever in memory.
 */
export async function openStills({uri, contentHash, fileName}, password) {
  const options = {password, urgent: true};
  const sequence = await ImageDecoder.openSequence(uri, options);
  const closing = new AbortController();
  const kept = new Map();
  const draw = (number, more) =>
    ImageDecoder.still(uri, number, {
      ...options,
      signal: closing.signal,
      ...more,
    });

  async function load(number) {
    const {url, width, height} = await draw(number);
    return {
      number,
      fileName,
      contentHash: `${contentHash}-${number}`,
      width,
      height,
      url,
      loadUrl: async (size) =>
        typeof size === 'object' ? (await draw(number, {tile: size})).url : url,
    };
  }

  return {
    ...sequence,
    last: sequence.first + sequence.count - 1,

    get(number) {
      const loading = kept.get(number) ?? load(number);
      loading.catch(() => kept.delete(number));
      kept.delete(number);
      kept.set(number, loading);
      if (kept.size > KEPT) kept.delete(kept.keys().next().value);
      return loading;
    },

    /** Writes a still at full size, without loss. */
    save: (number, path) => ImageDecoder.saveStill(uri, number, path, options),

    close() {
      closing.abort();
      // An engine that has stopped holds nothing open.
      ImageDecoder.closeSequence(uri, {urgent: true}).catch(() => {});
    },
  };
}
