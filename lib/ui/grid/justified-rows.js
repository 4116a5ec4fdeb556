// Past these, a picture gets a margin in its tile and not a sliver of a tile.
const MIN_ASPECT = 0.55;
const MAX_ASPECT = 3;

/**
 * Lays out pictures of the given aspect ratios in rows that fill `width`, each
 * as close to `rowHeight` as it can be. A row is `{start, widths, height}`.
 */
export function justifiedRows(aspects, {width, rowHeight, gap}) {
  const rows = [];
  let start = 0;
  let pending = [];
  const heightOf = (row) =>
    (width - gap * (row.length - 1)) /
    row.reduce((sum, aspect) => sum + aspect, 0);
  const close = (height) => {
    rows.push({
      start,
      height: Math.round(height),
      widths: pending.map((aspect) => Math.floor(aspect * height)),
    });
    start += pending.length;
    pending = [];
  };

  for (const given of aspects) {
    const aspect = Math.min(MAX_ASPECT, Math.max(MIN_ASPECT, given));
    const squeezed = heightOf([...pending, aspect]);
    if (
      pending.length > 0 &&
      heightOf(pending) * Math.max(squeezed, 0) < rowHeight ** 2
    ) {
      close(heightOf(pending));
    }
    pending.push(aspect);
  }
  if (pending.length > 0) close(Math.min(rowHeight, heightOf(pending)));
  return rows;
}
