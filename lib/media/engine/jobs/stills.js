// Jobs on a video or a PDF: a sequence of numbered pictures, called stills.
// They run one at a time, and share one open file.
import {unreadable} from '../../media-error';
import {
  fitWithin,
  levelSize,
  PREVIEW_SIDE,
  tileRect,
} from '../../picture-sizes';
import {toBase64} from '../bridge-storage';
import {encodeDetail} from '../cached-picture';
import {encode} from '../canvas';
import {openSource} from '../with-source';

let held = null;

function close() {
  held?.source.close?.();
  held = null;
}

async function sourceOf(job) {
  const {path, password} = job.args;
  if (held?.path !== path || held.password !== password) {
    close();
    const {source} = await openSource(job);
    held = {path, password, source};
  }
  if (held.source.refusal) {
    throw held.source.refusal;
  }
  return held.source;
}

async function stillOf(job) {
  const {number} = job.args;
  const source = await sourceOf(job);
  const {first, count} = source.sequence;
  if (!Number.isInteger(number) || number < first || number >= first + count) {
    throw unreadable('The file has no such frame or page');
  }
  return source.still(number);
}

export const openSequence = async (args, job) => (await sourceOf(job)).sequence;

export function closeSequence({path}) {
  if (held?.path === path) {
    close();
  }
}

/** Answers in memory: a protected PDF's pages must not reach the disk. */
export async function still({tile}, job) {
  const picture = await stillOf(job);
  const rect = tile && tileRect(picture, tile);
  if (tile && !rect) {
    throw unreadable('The picture has no such tile');
  }
  const canvas = await (tile
    ? picture.draw(levelSize(picture, tile.level), rect)
    : picture.draw(fitWithin(picture, PREVIEW_SIDE)));
  const blob = await encodeDetail(canvas, {opaque: true});
  const url = `data:${blob.type};base64,${await toBase64(blob)}`;
  return {url, width: picture.width, height: picture.height};
}

export async function saveStill({outPath}, job) {
  const {draw, savedSize} = await stillOf(job);
  const canvas = await draw(savedSize);
  await job.write(outPath, await encode(canvas, {lossless: true}));
  return savedSize;
}
