import {openWithMagick} from '../magick/source';
import {decodeWhole} from './built-in';
import {checkHeader} from './header';

/** The web engine applies the file's own crop and rotation. Null if it fails. */
async function openBuiltIn(bytes) {
  let unclaimed = await decodeWhole(bytes).catch(() => null);
  return (
    unclaimed && {
      width: unclaimed.width,
      height: unclaimed.height,
      slow: true,
      async decode() {
        const image = unclaimed;
        unclaimed = null;
        return {image};
      },
      close: () => unclaimed?.close(),
    }
  );
}

/**
 * A row of the format table for a picture that only some web engines decode.
 * Theirs is tried first where `builtIn` is set, and then ImageMagick's `coder`,
 * which is given the header's `hints`.
 */
export function portableFormat({readHeader, coder, builtIn, ...row}) {
  async function openBytes(bytes, job) {
    const {hints, lossless, animated} = checkHeader(readHeader(bytes), job);
    const own = builtIn && (await openBuiltIn(bytes));
    const source = own || (await openWithMagick({bytes, coder, ...hints}, job));
    return {...source, lossless, facts: {animated: Boolean(animated)}};
  }

  return {
    ...row,
    kind: 'image',
    openBytes,
    open: async (file, job) => openBytes(await file.bytes(), job),
  };
}
