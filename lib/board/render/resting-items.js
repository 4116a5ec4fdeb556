import {boundsOf, overlaps} from '../../db';
import {contains, grow} from '../geometry';
import {extentOf} from '../items';

// More than this would stall each frame of a drag, so only their frame moves.
const MOST_LIVE_ITEMS = 500;

export const fewEnough = (items) =>
  items.length <= MOST_LIVE_ITEMS ? items : [];

const extents = new WeakMap();

export function boxOf(item) {
  if (!extents.has(item)) extents.set(item, extentOf(item));
  return extents.get(item);
}

/** The items that no gesture has lifted or hidden, and the box that holds them all. */
export function createRestingItems(stage) {
  let bounds = null;
  let away = new Set();
  let seen = {};

  /** The bounds only grow, so that a step need not look at other items. */
  function include(items) {
    if (items.length === 0) return;
    const added = grow(boundsOf(items.map(boxOf)), 1);
    bounds = boundsOf([added, bounds ?? added]);
  }
  include(stage.items());

  return {
    include,
    bounds: () => bounds,
    fitsIn: (box) => !bounds || contains(box, bounds),

    itemsIn: (box) =>
      stage
        .items()
        .filter((item) => overlaps(boxOf(item), box) && !away.has(item.id)),

    /** The part of `box` that may hold items, or null. */
    filledPart(box) {
      if (!bounds || !overlaps(box, bounds)) return null;
      const x = Math.max(box.x, bounds.x);
      const y = Math.max(box.y, bounds.y);
      const w = Math.min(box.x + box.w, bounds.x + bounds.w) - x;
      const h = Math.min(box.y + box.h, bounds.y + bounds.h) - y;
      return {x, y, w, h};
    },

    /** Returns the items that `left` and that came `back` since the last call. */
    followGesture() {
      const {lifted, hidden} = stage;
      const earlier = away;
      if (seen.lifted !== lifted || seen.hidden !== hidden)
        away = new Set([...hidden, ...fewEnough(lifted).map(({id}) => id)]);
      seen = {lifted, hidden};
      const onlyIn = (some, others) =>
        [...some].flatMap(
          (id) => (!others.has(id) && stage.itemById(id)) || [],
        );
      return {left: onlyIn(away, earlier), back: onlyIn(earlier, away)};
    },
  };
}
