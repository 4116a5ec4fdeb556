import {acquireImage, imageKey, peekImage} from '../../picture/skia-images';
import {SIZES} from './texture-plan';

const LARGEST_FIRST = [...SIZES].reverse();

/** Holds the images of a plan in memory, and calls `onArrival` as each comes or fails. */
export function createHeldImages(sheets, onArrival) {
  let plan = new Map();
  let held = new Map();
  let loading = 0;

  function acquire(reference, size, shortcut) {
    const hold = acquireImage(reference, size, shortcut);
    if (peekImage(reference, size)) return hold;
    loading += 1;
    hold.loading
      .catch(() => {
        hold.failed = true;
      })
      .then(() => {
        loading -= 1;
        onArrival();
      });
    return hold;
  }

  /** Every item's `smallest` size is loaded first, and kept for when it is small again. */
  function follow(next, smallest) {
    const previous = held;
    plan = next;
    held = new Map();
    const keep = (reference, size) => {
      const key = imageKey(reference, size);
      if (held.has(key)) return;
      const shortcut = size === smallest ? sheets.cut : undefined;
      held.set(key, previous.get(key) ?? acquire(reference, size, shortcut));
    };
    plan.forEach(({reference, inView}) => inView && keep(reference, smallest));
    // A preview may have to be made first, so thumbnails go ahead of them all.
    plan.forEach(({reference, size}) =>
      keep(reference, size === 'preview' ? 'thumbnail' : size),
    );
    plan.forEach(({reference, size, tiles}) => {
      keep(reference, size);
      tiles.forEach((tile) => keep(reference, tile.size));
    });
    plan.forEach(({reference}) => keep(reference, smallest));
    previous.forEach((hold, key) => held.has(key) || hold.release());
  }

  /** What can be drawn for an item now: its planned image, or the best at hand. */
  function of(item) {
    if (!plan.has(item.id)) return {tiles: []};
    const {reference, size, tiles} = plan.get(item.id);
    const atHand = [size, ...LARGEST_FIRST].find((other) =>
      peekImage(reference, other),
    );
    return {
      image: atHand && peekImage(reference, atHand),
      failed: !atHand && held.get(imageKey(reference, size)).failed,
      tiles: tiles
        .map((tile) => ({
          box: tile.box,
          image: peekImage(reference, tile.size),
        }))
        .filter(({image}) => image),
    };
  }

  return {follow, of, isLoading: () => loading > 0};
}
