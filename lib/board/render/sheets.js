import {ImageDecoder} from '../../media';
import {picturePath} from '../../picture/cache';
import {copyPixels, decodeFile} from '../../picture/skia/decode';
import {namesIn, remove} from '../../platform/files';
import {planSheets, sheetFolder} from './sheet-plan';

/** One sheet, which the media engine makes if it is absent or damaged. */
function openSheet(folder, {name, ...layout}) {
  const path = `${folder}/${name}`;
  const closing = new AbortController();
  const {signal} = closing;
  const orders = [];

  const read = () =>
    decodeFile(path).catch(async () => {
      await ImageDecoder.packSheet(layout, path, {signal, urgent: true});
      return decodeFile(path);
    });

  // One decoding serves all who have asked by the time that it ends.
  async function serve() {
    let sheet;
    try {
      sheet = await read();
      if (!signal.aborted)
        orders.forEach(({rect, resolve}) => resolve(copyPixels(sheet, rect)));
    } catch {
      // A sheet is cache. Those who got nothing read their thumbnails.
    }
    orders.splice(0).forEach(({resolve}) => resolve(null));
    sheet?.dispose();
  }

  return {
    close: () => closing.abort(),
    cut: (rect) =>
      new Promise((resolve) => {
        if (orders.push({rect, resolve}) === 1) serve();
      }),
  };
}

/** The smallest pictures of a board, many to a file, so that it opens with a few reads. */
export function createSheets(boardId) {
  const folder = sheetFolder(boardId);
  let sheets = new Map();
  const places = new Map();

  async function removeOthers() {
    for (const name of await namesIn(folder))
      if (!sheets.has(name)) await remove(`${folder}/${name}`);
  }

  return {
    /** Shares these references out among sheets of `side` px tiles. */
    plan(references, side) {
      const earlier = sheets;
      sheets = new Map();
      places.clear();
      for (const layout of planSheets(references, side)) {
        const sheet = earlier.get(layout.name) ?? openSheet(folder, layout);
        sheets.set(layout.name, sheet);
        layout.tiles.forEach(({path, rect}) => places.set(path, {sheet, rect}));
      }
      earlier.forEach((sheet, name) => sheets.has(name) || sheet.close());
      // What cannot be removed now goes at the next opening.
      removeOthers().catch(() => {});
    },

    /** Resolves to a planned reference's tile as an image of its own, or to null. */
    cut(reference) {
      const {sheet, rect} = places.get(picturePath(reference, 'thumbnail'));
      return sheet.cut(rect);
    },

    stop: () => sheets.forEach((sheet) => sheet.close()),
  };
}
