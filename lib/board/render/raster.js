import {overlaps} from '../../db';
import {grow} from '../geometry';
import {CELL_SIDE, createCell} from './cell';

const MOST_FORMER_CELLS = 128;
const isShowable = ({paintedAt, wrong}) => paintedAt > 0 && !wrong;

/**
 * The board as a grid of cells at one `density`, in device pixels a board unit.
 * After a change of density, the former cells stand in until the new are painted.
 * A `box` of null is nowhere.
 */
export function createRaster(source) {
  const raster = {density: 0};
  const cells = new Map();
  let former = [];

  function cellsIn(box) {
    const found = [];
    if (!box) return found;
    const index = (units) => Math.floor((units * raster.density) / CELL_SIDE);
    for (let row = index(box.y); row <= index(box.y + box.h); row++) {
      for (let col = index(box.x); col <= index(box.x + box.w); col++) {
        const key = `${col},${row}`;
        if (!cells.has(key))
          cells.set(key, createCell(col, row, raster.density, source));
        found.push(cells.get(key));
      }
    }
    return found;
  }

  function keepFormer(keeps) {
    former = former.filter((cell, at) => keeps(cell, at) || cell.dispose());
  }

  function touch(box, change) {
    cells.forEach((cell) => overlaps(cell.reach, box) && change(cell));
  }

  function edit(box, change) {
    touch(box, change);
    keepFormer(({reach}) => !overlaps(reach, box));
  }

  return Object.assign(raster, {
    refresh: (box) => touch(box, (cell) => cell.refresh()),
    damage: (box) => edit(box, (cell) => cell.damage()),
    add: (item, box) => edit(box, (cell) => cell.add(item)),

    setDensity(density) {
      raster.density = density;
      former.push(...cells.values());
      cells.clear();
      keepFormer(isShowable);
      const surplus = former.length - MOST_FORMER_CELLS;
      keepFormer((_, at) => at >= surplus);
    },

    isPainted: (box) => cellsIn(box).every(({paintedAt}) => paintedAt > 0),
    isPending: (box) => cellsIn(box).some((cell) => cell.isPending()),

    /** Paints cells in `box` until `deadline`. Returns whether any has a new look. */
    work(box, deadline) {
      const age = (cell) => (cell.wrong ? -1 : cell.paintedAt);
      const pending = cellsIn(box).filter((cell) => cell.isPending());
      let changed = false;
      for (const cell of pending.sort((a, b) => age(a) - age(b))) {
        if (performance.now() > deadline) break;
        changed = cell.work(deadline) || changed;
      }
      return changed;
    },

    /** Back to front. Edited cells keep their old look only when asked to. */
    cellsToShow: (box, {evenWrong} = {}) =>
      [...former, ...cells.values()].filter(
        (cell) =>
          overlaps(cell.box, box) &&
          (evenWrong ? cell.paintedAt > 0 : isShowable(cell)),
      ),

    dropFormer: () => keepFormer(() => false),

    /** Frees the cells that are more than a cell away from `box`. */
    trim(box) {
      const near = grow(box, CELL_SIDE / raster.density);
      cells.forEach((cell, key) => {
        if (overlaps(cell.box, near)) return;
        cell.dispose();
        cells.delete(key);
      });
    },

    dispose() {
      raster.setDensity(0);
      raster.dropFormer();
    },
  });
}
