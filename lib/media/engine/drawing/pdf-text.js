// A line is real text where the bundled font has its letters, else a picture.
import {
  popGraphicsState,
  pushGraphicsState,
  rgb,
  setCharacterSqueeze,
} from 'pdf-lib';
import tinycolor from 'tinycolor2';

import {lineFont, linePatches} from '../../../platform/line-patches';
import {readAsset} from '../assets';
import {createCanvas, encode} from '../canvas';
import {embedPicture, placeImage} from './pdf-picture';

const PICTURE_EM = 100;
// pdf-lib lists no width or letter for the glyphs that these would swap in.
const PLAIN_GLYPHS = {calt: false, ccmp: false, liga: false, locl: false};
const EMOJI = /\p{Emoji_Presentation}/u;
const RIGHT_TO_LEFT = /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/;

export function paintOf(color) {
  const {r, g, b, a} = tinycolor(color).toRgb();
  return {
    color: rgb(r / 255, g / 255, b / 255),
    opacity: a < 1 ? a : undefined,
  };
}

/** Cuts a line where `covers(character)` changes. Each run has its own place. */
function runsOf(line, covers) {
  // Runs of mixed directions do not stand in the order of their letters.
  if (RIGHT_TO_LEFT.test(line.text)) return [{...line, covered: false}];
  const runs = [];
  for (const {segment} of new Intl.Segmenter().segment(line.text)) {
    const covered = covers(segment);
    if (runs.at(-1)?.covered !== covered) runs.push({text: '', covered});
    runs[runs.length - 1].text += segment;
  }
  const context = createCanvas({width: 1, height: 1}).getContext('2d');
  context.font = lineFont(PICTURE_EM);
  const widths = runs.map(({text}) => context.measureText(text).width);
  const scale = line.width / widths.reduce((sum, width) => sum + width);
  let end = line.x;
  return runs.map((run, index) => {
    const width = widths[index] * scale;
    end += width;
    return {...line, ...run, x: end - width, width};
  });
}

/** Stretched to its width on screen, where the system's font draws it. */
function drawLetters(page, font, {text, x, y, size, width, color}) {
  const squeeze = (100 * width) / font.widthOfTextAtSize(text, size);
  page.pushOperators(pushGraphicsState(), setCharacterSqueeze(squeeze));
  page.drawText(text, {x, y: -y, size, font, ...paintOf(color)});
  page.pushOperators(popGraphicsState());
}

async function drawAsPicture(page, run) {
  for (const {pixels, rect, draw} of linePatches(run, PICTURE_EM / run.size)) {
    const canvas = createCanvas(pixels);
    draw(canvas.getContext('2d'));
    const png = await encode(canvas, {lossless: true});
    const bytes = new Uint8Array(await png.arrayBuffer());
    placeImage(page, await embedPicture(page.doc, bytes), {
      ...rect,
      w: rect.width,
      h: rect.height,
    });
  }
}

async function embedFont(pdf) {
  // Whole, because fontkit's subsets lose some of this font's glyphs.
  const bytes = await readAsset('drawing-pdf/Inter.ttf');
  const font = await pdf.embedFont(bytes, {features: PLAIN_GLYPHS});
  const known = new Set(font.getCharacterSet());
  const covers = (character) =>
    !EMOJI.test(character) &&
    [...character].every((part) => known.has(part.codePointAt(0)));
  return {font, covers};
}

/** Returns `drawText(line)`. A page with no text carries no font. */
export function createTextWriter(page) {
  let embedding;
  return async (line) => {
    embedding ??= embedFont(page.doc);
    const {font, covers} = await embedding;
    for (const run of runsOf(line, covers).filter(({width}) => width > 0)) {
      if (run.covered) drawLetters(page, font, run);
      else await drawAsPicture(page, run);
    }
  };
}
