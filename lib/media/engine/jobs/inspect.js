import {thumbnailPath} from '../../cache-paths';
import {THUMBNAIL_SIDE} from '../../picture-sizes';
import {encodeThumbnail} from '../cached-picture';
import {pixelsOf, render} from '../canvas';
import {measureColors} from '../measure/colors';
import {hasAlpha} from '../measure/has-alpha';
import {perceptualHash} from '../measure/perceptual-hash';
import {withSource} from '../with-source';

const NO_PICTURE = {
  perceptualHash: null,
  colorBins: [],
  palette: [],
  hasAlpha: false,
};

// Hashing a long video can take minutes, and is not a hang.
async function hashFile(file, job) {
  const timer = setInterval(job.stillWorking, 1000);
  try {
    return await file.sha256(job.stopIfCancelled);
  } finally {
    clearInterval(timer);
  }
}

async function lookAt(source) {
  const canvas = await render(source, THUMBNAIL_SIDE);
  const pixels = pixelsOf(canvas);
  const transparent = !source.opaque && hasAlpha(pixels);
  return {
    thumbnail: await encodeThumbnail(canvas, {opaque: !transparent}),
    measures: {
      perceptualHash: perceptualHash(pixels),
      ...measureColors(pixels),
      hasAlpha: transparent,
    },
  };
}

export const inspect = ({thumbnailFolder}, job) =>
  withSource(job, async (source, {file, format, kind}) => {
    // First, because a decoder may take the file's bytes for its own.
    const contentHash = await hashFile(file, job);
    const picture = source.decode && (await lookAt(source));
    const key = source.facts?.pictureKey ?? contentHash;
    const outPath = thumbnailPath(key, thumbnailFolder);
    // Replacing an exact duplicate's thumbnail would break the URL on screen.
    if (picture && !(await job.exists(outPath))) {
      await job.write(outPath, picture.thumbnail);
    }
    return {
      kind,
      format,
      bytes: file.size,
      contentHash,
      width: source.width ?? null,
      height: source.height ?? null,
      animated: false,
      lossless: Boolean(source.lossless),
      ...(picture?.measures ?? NO_PICTURE),
      ...source.facts,
    };
  });
