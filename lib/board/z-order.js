// Each takes the board's items and the chosen ones, both back to front, and
// returns the items whose z must change.
import {overlaps} from '../db';
import {extentOf} from './items';

const isAt = (end, chosen) =>
  chosen.every((item, index) => item === end[index]);

export const toFront = (all, chosen) =>
  isAt(all.slice(-chosen.length), chosen)
    ? []
    : chosen.map((item, index) => ({...item, z: all.at(-1).z + 1 + index}));

export const toBack = (all, chosen) =>
  isAt(all, chosen)
    ? []
    : chosen.map((item, index) => ({
        ...item,
        z: all[0].z - chosen.length + index,
      }));

/** Passes the next item that overlaps, since passing any other would not show. */
export function forward(all, chosen) {
  const moving = new Set(chosen);
  const start = all.indexOf(chosen[0]);
  const passed = all.findIndex(
    (other, index) =>
      index > start &&
      !moving.has(other) &&
      chosen.some((item) => overlaps(extentOf(item), extentOf(other))),
  );
  if (passed < 0) return [];
  const range = all.slice(start, passed + 1);
  return [
    ...range.filter((item) => !moving.has(item)),
    ...range.filter((item) => moving.has(item)),
  ].map((item, index) => ({...item, z: range[index].z}));
}

export const backward = (all, chosen) =>
  forward([...all].reverse(), [...chosen].reverse());
