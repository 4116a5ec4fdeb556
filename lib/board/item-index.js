import {backToFront} from './history';
import {itemIn, itemsIn} from './item-table';
import {selectBoard} from './open-board';

// Past this many items, one sort is quicker than placing each.
const LARGE_STEP = 200;

function placeOf(ordered, item) {
  let [low, high] = [0, ordered.length];
  while (low < high) {
    const middle = Math.floor((low + high) / 2);
    if (backToFront(ordered[middle], item) < 0) low = middle + 1;
    else high = middle;
  }
  return low;
}

const referencesOf = (items) => items.flatMap(({refId}) => refId ?? []).sort();

/** The open board's items in drawing order, kept up by following each step. */
export function createItemIndex(store) {
  let seen = {};
  let ordered = [];
  let referenceIds = null;

  const stepSince = (earlier, board) =>
    board.revision === earlier.revision + 1 ? board.step : null;

  function follow({before, after}) {
    for (const {id} of [...before, ...after]) {
      const old = itemIn(seen.table, id);
      const place = old && placeOf(ordered, old);
      if (old && ordered[place] === old) ordered.splice(place, 1);
    }
    for (const item of after) ordered.splice(placeOf(ordered, item), 0, item);
  }

  function items() {
    const board = selectBoard(store.getState());
    if (board.revision === seen.revision) return ordered;
    const step = stepSince(seen, board);
    if (step && step.before.length + step.after.length < LARGE_STEP)
      follow(step);
    else ordered = itemsIn(board.table).sort(backToFront);
    if (
      !step ||
      `${referencesOf(step.before)}` !== `${referencesOf(step.after)}`
    ) {
      referenceIds = null;
    }
    seen = board;
    return ordered;
  }

  return {
    /** Back to front. The array is changed in place, so compare `revision()`. */
    items,
    itemById: (id) => itemIn(selectBoard(store.getState()).table, id),
    revision: () => selectBoard(store.getState()).revision,

    /** The same array until a reference comes or goes. */
    referenceIds() {
      const all = items();
      referenceIds ??= [...new Set(referencesOf(all))];
      return referenceIds;
    },

    /** Calls `listener` with each `{before, after}`, or null when all was read anew. */
    onItems(listener) {
      let told = selectBoard(store.getState());
      return store.subscribe(() => {
        const earlier = told;
        told = selectBoard(store.getState());
        if (told.revision === earlier.revision) return;
        items();
        listener(stepSince(earlier, told));
      });
    },
  };
}
