import {unreadable} from '../../media-error';
import {levelSize, tileRect} from '../../picture-sizes';
import {encodeDetail, encodeExact} from '../cached-picture';
import {paint, release} from '../canvas';
import {withSource} from '../with-source';

const KEEP_MILLISECONDS = 20000;
const KEEP_SLOW_MILLISECONDS = 90000;

// The levels decoded so far, of one picture. Tile jobs run one at a time.
let held = null;
let releaseTimer;

function releaseLevels() {
  held?.levels.forEach(({decoded}) => release(decoded.image));
  held = null;
}

/** Decodes `wanted`, or level 0 for a slow decoder, which then runs only once. */
const decodeLevel = (wanted, job) =>
  withSource(job, async (source) => {
    const {opaque, lossless, slow} = source;
    const {width, height} = source.pictureSize ?? source;
    const level = slow ? 0 : wanted;
    const size = levelSize({width, height}, level);
    let decoded = await source.decode(size);
    // Scaled once here, so that a tile is only a copy.
    if (level > 0) {
      const {image} = decoded;
      decoded = {image: paint(decoded, size)};
      release(image);
    }
    return {level, decoded, width, height, opaque, lossless, slow};
  });

async function levelOf(level, job) {
  const {size, modified} = await job.openFile(job.args.path);
  const {tile: place, rect, outPath, ...decoderArgs} = job.args;
  const key = JSON.stringify([decoderArgs, size, modified]);
  if (held?.key !== key) {
    releaseLevels();
    held = {key, levels: new Map()};
  }
  const {levels} = held;
  if (!levels.has(level) && !levels.get(0)?.slow) {
    const picture = await decodeLevel(level, job);
    levels.set(picture.level, picture);
  }
  if (!levels.has(level)) {
    const whole = levels.get(0);
    const image = paint(whole.decoded, levelSize(whole, level));
    levels.set(level, {...whole, level, decoded: {image}});
  }
  return levels.get(level);
}

async function cutOut({level, rectIn, encode}, job) {
  clearTimeout(releaseTimer);
  try {
    const picture = await levelOf(level, job);
    const rect = rectIn(picture);
    if (!rect) {
      throw unreadable('The picture has no such tile');
    }
    const canvas = paint(picture.decoded, levelSize(picture, level), rect);
    await job.write(job.args.outPath, await encode(canvas, picture));
    return {width: rect.width, height: rect.height};
  } finally {
    releaseTimer = setTimeout(
      releaseLevels,
      held?.levels.get(0)?.slow ? KEEP_SLOW_MILLISECONDS : KEEP_MILLISECONDS,
    );
  }
}

export function tile({tile: place}, job) {
  const rectIn = (picture) => tileRect(picture, place);
  return cutOut({level: place.level, rectIn, encode: encodeDetail}, job);
}

/** Any `rect` of the picture's own pixels. */
export const region = ({rect}, job) =>
  cutOut({level: 0, rectIn: () => rect, encode: encodeExact}, job);
