import {useCallback, useLayoutEffect, useRef, useState} from 'react';

import {ARROWS} from '../use-drag';

const middleOf = ({widths}, column) =>
  widths
    .slice(0, column)
    .reduce((sum, width) => sum + width, widths[column] / 2);

/** The reference before or after `id`, or the nearest in the row above or below. */
function neighbourOf(rows, id, way) {
  const isIt = (reference) => reference.id === id;
  if (way.x) {
    const all = rows.flatMap(({items}) => items);
    return all[all.findIndex(isIt) + way.x];
  }
  const row = rows.find(({items}) => items.some(isIt));
  const next = rows[row.index + way.y];
  if (!next) return undefined;
  const x = middleOf(row, row.items.findIndex(isIt));
  const distances = next.items.map((_, column) =>
    Math.abs(middleOf(next, column) - x),
  );
  return next.items[distances.indexOf(Math.min(...distances))];
}

/**
 * Makes a grid one stop for Tab, which could not get past thousands of tiles.
 * The arrows go from tile to tile: `targetId` is to be focused, until `arrived()`.
 */
export function useArrowKeys(rows) {
  const [targetId, setTargetId] = useState(null);
  const latest = useRef(rows);
  useLayoutEffect(() => {
    latest.current = rows;
  });
  const onKey = useCallback(({id}, event) => {
    const way = ARROWS[event.key];
    if (!way || event.altKey || event.metaKey) return;
    event.preventDefault();
    const next = neighbourOf(latest.current, id, way);
    if (next) setTargetId(next.id);
  }, []);
  return {onKey, targetId, arrived: () => setTargetId(null)};
}
