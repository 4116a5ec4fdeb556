// Which small pictures share a sheet. A sheet is named after its pictures, so one
// that holds an edited, hidden or deleted picture is never asked for again.
import {SHEET_FOLDER} from '../../media';
import {aspectOf} from '../../picture';
import {picturePath} from '../../picture/cache';

const PICTURES_A_SHEET = 64;
const COLUMNS = 8;
// JPEG blurs within blocks of this side, so a tile fills whole ones.
const BLOCK = 8;
const LARGE_PRIME = 2 ** 44 - 17;

function hashOf(text) {
  let hash = 0;
  for (let at = 0; at < text.length; at++)
    hash = (hash * 257 + text.charCodeAt(at)) % LARGE_PRIME;
  return hash;
}

export const sheetFolder = (boardId) => `${SHEET_FOLDER}/${boardId}`;

function rectOf(reference, place, side) {
  const aspect = aspectOf(reference);
  const fill = (share) =>
    Math.ceil((side * Math.min(1, share)) / BLOCK) * BLOCK;
  return {
    x: (place % COLUMNS) * side,
    y: Math.floor(place / COLUMNS) * side,
    width: fill(aspect),
    height: fill(1 / aspect),
  };
}

function group(pictures, side, opaque) {
  // Grouped by hash, a new picture changes one sheet and leaves the others.
  const count = 2 ** Math.ceil(Math.log2(pictures.length / PICTURES_A_SHEET));
  const groups = Array.from({length: Math.max(1, count)}, () => []);
  for (const picture of pictures.sort((a, b) => a.hash - b.hash))
    groups[picture.hash % groups.length].push(picture);
  return groups
    .filter((members) => members.length > 0)
    .map((members) => ({
      name: `${side}-${hashOf(members.map(({hash}) => hash).join())}.img`,
      opaque,
      width: COLUMNS * side,
      height: Math.ceil(members.length / COLUMNS) * side,
      tiles: members.map(({reference, path}, place) => ({
        path,
        rect: rectOf(reference, place, side),
      })),
    }));
}

/** Sheets `{name, opaque, width, height, tiles: [{path, rect}]}` of `side` px tiles. */
export function planSheets(references, side) {
  const pictures = [
    ...new Map(references.map((one) => [picturePath(one, 'thumbnail'), one])),
  ].map(([path, reference]) => ({reference, path, hash: hashOf(path)}));
  return [true, false].flatMap((opaque) =>
    group(
      pictures.filter(({reference}) => !reference.hasAlpha === opaque),
      side,
      opaque,
    ),
  );
}
