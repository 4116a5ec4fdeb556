import {ImageFormat} from '@shopify/react-native-skia';

import {copyPixels, decodeFile} from '../../picture/skia/decode';
import {beginImage, drawInto} from '../../picture/skia/surface';
import {offerImage, peekImage} from '../../picture/skia-images';
import {namesIn, remove} from '../../platform/files';
import {saveImage} from '../../platform/skia';
import {planSheets, sheetFolder} from './sheet-plan';

const QUALITY = 90;
const READS_AT_ONCE = 4;

/**
 * The smallest pictures of a board, many to a file, so that it opens with a few
 * reads. They are cache: without them, the thumbnails are read instead.
 */
export function createSheets(boardId) {
  const folder = sheetFolder(boardId);
  let wanted = {sheets: []};
  const unreadable = new Set();

  async function read({name, tiles}, plan) {
    const missing = tiles.filter(
      ({reference}) => !peekImage(reference, plan.side),
    );
    if (missing.length === 0) return;
    const encoded = await decodeFile(`${folder}/${name}`);
    try {
      if (plan !== wanted) return;
      for (const {reference, rect} of missing)
        offerImage(reference, plan.side, copyPixels(encoded, rect));
    } finally {
      encoded.dispose();
    }
  }

  async function write({name, opaque, tiles, ...size}, side) {
    const images = tiles.map(({reference}) => peekImage(reference, side));
    if (!images.every(Boolean)) return;
    const {canvas, finish} = beginImage(size);
    tiles.forEach(({rect}, at) => drawInto(canvas, images[at], rect, {}));
    const sheet = finish();
    const format = opaque ? ImageFormat.JPEG : ImageFormat.PNG;
    await saveImage(`${folder}/${name}`, sheet, format, QUALITY).finally(() =>
      sheet.dispose(),
    );
    unreadable.delete(name);
  }

  return {
    /** Puts in memory the tiles of these references that a sheet holds, and removes other sheets. */
    async load(references, side) {
      const plan = {side, sheets: planSheets(references, side)};
      wanted = plan;
      const stored = new Set(await namesIn(folder));
      const queue = plan.sheets.filter(({name}) => stored.has(name));
      const readOn = async () => {
        while (queue.length > 0 && plan === wanted) {
          const sheet = queue.pop();
          await read(sheet, plan).catch(() => unreadable.add(sheet.name));
        }
      };
      await Promise.all(Array.from({length: READS_AT_ONCE}, readOn));
      plan.sheets.forEach(({name}) => stored.delete(name));
      for (const name of stored)
        if (plan === wanted) await remove(`${folder}/${name}`);
    },

    /** Writes the sheets whose tiles are all in memory, until `isBusy()`. */
    async save(isBusy) {
      const plan = wanted;
      const stored = new Set(await namesIn(folder));
      for (const sheet of plan.sheets) {
        if (plan !== wanted || isBusy()) return;
        if (!stored.has(sheet.name) || unreadable.has(sheet.name))
          await write(sheet, plan.side);
      }
    },

    stop() {
      wanted = {sheets: []};
    },
  };
}
