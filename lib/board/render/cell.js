import {Skia} from '@shopify/react-native-skia';

import {beginImage} from '../../picture/skia/surface';
import {grow} from '../geometry';

export const CELL_SIDE = 256;
const PIXELS = {width: CELL_SIDE, height: CELL_SIDE};
// Soft edges and hairlines reach a little past an item's extent.
const SPILL_PIXELS = 2;

/**
 * A square of the board, painted in main memory one item at a time, so that the
 * work can stop anywhere. `source` is `{ground, itemsIn(box), paint(canvas, item, cell)}`.
 */
export function createCell(column, row, density, source) {
  const side = CELL_SIDE / density;
  const box = {x: column * side, y: row * side, w: side, h: side};
  const reach = grow(box, SPILL_PIXELS / density);
  let image = null;
  let stale = true;
  let job = null;

  // `paintedAt` is 0 until the first painting, and `wrong` means edited since the last.
  const cell = {box, reach, density, paintedAt: 0, wrong: false};

  function begin() {
    job.surface = beginImage(PIXELS);
    const {canvas} = job.surface;
    if (job.onTop && image) canvas.drawImage(image, 0, 0);
    else canvas.clear(Skia.Color(source.ground));
    canvas.scale(density, density);
    canvas.translate(-box.x, -box.y);
  }

  function stop() {
    job?.surface?.dispose();
    job = null;
  }

  return Object.assign(cell, {
    /** Null where the board is bare. */
    image: () => image,
    isPending: () => stale || Boolean(job),

    /** A better picture has come. What is under way is finished first. */
    refresh() {
      stale = true;
    },

    damage() {
      stop();
      stale = true;
      cell.wrong = true;
    },

    /** An item in front of all others is painted over what is there. */
    add(item) {
      if (!stale) job ??= {items: [], done: 0, onTop: true};
      job?.items.push(item);
      cell.wrong = true;
    },

    /** Paints until `deadline`. Returns whether the cell has a new look. */
    work(deadline) {
      if (!job) {
        job = {items: source.itemsIn(reach), done: 0};
        stale = false;
      }
      while (job.done < job.items.length) {
        if (!job.surface) begin();
        source.paint(job.surface.canvas, job.items[job.done++], cell);
        if (job.done < job.items.length && performance.now() > deadline) {
          return false;
        }
      }
      image?.dispose();
      image = job.surface?.finish() ?? null;
      job = null;
      Object.assign(cell, {paintedAt: performance.now(), wrong: false});
      return true;
    },

    dispose() {
      stop();
      image?.dispose();
      image = null;
    },
  });
}
