import {previewPath, thumbnailPath} from '../../cache-paths';
import {fitWithin, PREVIEW_SIDE, THUMBNAIL_SIDE} from '../../picture-sizes';
import {encodeDetail, encodeThumbnail} from '../cached-picture';
import {paint, pixelsOf, render} from '../canvas';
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

/** A slow decoder's one run also makes the preview, so the lightbox need not wait. */
async function draw(source) {
  if (!source.slow) {
    return {canvas: await render(source, THUMBNAIL_SIDE)};
  }
  const image = await render(source, PREVIEW_SIDE);
  const canvas = paint({image}, fitWithin(source, THUMBNAIL_SIDE));
  return {canvas, preview: await encodeDetail(image, source)};
}

async function lookAt(source) {
  const {canvas, preview} = await draw(source);
  const pixels = pixelsOf(canvas);
  const transparent = !source.opaque && hasAlpha(pixels);
  const subject = source.cutOut ? pixelsOf(source.cutOut()) : pixels;
  return {
    preview,
    thumbnail: await encodeThumbnail(canvas, {opaque: !transparent}),
    measures: {
      perceptualHash: perceptualHash(pixels),
      ...measureColors(subject),
      hasAlpha: transparent,
    },
  };
}

export const inspect = (args, job) =>
  withSource(job, async (source, {file, format, kind}) => {
    // First, because a decoder may take the file's bytes for its own.
    const contentHash = await hashFile(file, job);
    const picture = source.decode && (await lookAt(source));
    const key = source.facts?.pictureKey ?? contentHash;
    // Once, since replacing an exact duplicate's picture would break the URL on screen.
    if (picture) await job.writeOnce(thumbnailPath(key), picture.thumbnail);
    if (picture?.preview)
      await job.writeOnce(previewPath(key), picture.preview);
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

export const hash = async ({path}, job) =>
  hashFile(await job.openFile(path), job);
