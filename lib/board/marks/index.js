// What an item looks like, said once for Skia and for PDF. A mark lies in the
// item's own frame, and is one of:
//   {box, fill}   {path, stroke, width}   {icon, box, fill}   a line of text
import {mdiImageOffOutline, mdiPlay} from '@mdi/js';

import {centredOn} from '../geometry';
import {noteLayout, paletteCells, pathOf} from '../items';
import {noteLines} from './note-lines';

const ICON_SHARE = 0.3;
const PLAY_SHARE = 0.26;
const DISC = 'M0 12a12 12 0 0 0 24 0a12 12 0 0 0-24 0Z';

export const ownBox = ({w, h}) => ({x: 0, y: 0, w, h});

function middleSquare({w, h}, share) {
  const side = share * Math.min(w, h);
  return centredOn({x: w / 2, y: h / 2}, {w: side, h: side});
}

const lineMarks = (item) => [
  {path: pathOf(item), stroke: item.strokeColor, width: item.strokeWidth},
];

const noteMarks = (note) => [
  {box: ownBox(note), fill: noteLayout({...note, text: ''}).paper},
  ...noteLines(note),
];

// Each colour runs on under the later ones, so that no ground shows in a seam.
const paletteMarks = (palette) =>
  paletteCells(palette).map(({x, y, color}) => ({
    box: {x, y, w: palette.w - x, h: palette.h - y},
    fill: color,
  }));

/** The marks of each type of item but a reference, which is a picture. */
export const MARKS = {
  connector: lineMarks,
  note: noteMarks,
  palette: paletteMarks,
  shape: lineMarks,
  stroke: lineMarks,
};

export const loadingMarks = (item, colors) => [
  {box: ownBox(item), fill: colors.divider},
];

export const missingMarks = (item, colors) => [
  ...loadingMarks(item, colors),
  {
    icon: mdiImageOffOutline,
    box: middleSquare(item, ICON_SHARE),
    fill: colors.secondaryText,
  },
];

export const playMarks = (item, colors) => [
  {icon: DISC, box: middleSquare(item, PLAY_SHARE), fill: colors.badge},
  {
    icon: mdiPlay,
    box: middleSquare(item, 0.7 * PLAY_SHARE),
    fill: colors.onBadge,
  },
];
