import {mdiFileLockOutline} from '@mdi/js';

import {MediaError} from '../../media-error';
import {createCanvas} from '../canvas';
import {loadDocument} from '../pdf/load-document';
import {standInPicture} from '../stand-in-picture';

// A page has no pixels of its own. This long side is how far it zooms sharply.
const FULL_SIDE = 16384;
const SAVED = {dpi: 300, minSide: 2048, maxSide: 4096};
const A4 = {width: 1448, height: 2048};
// Decoded images stay with their page, for its tiles and for turning back.
const PAGES_KEPT = 4;

function withLongSide({width, height}, side) {
  const scale = side / Math.max(width, height);
  return {
    width: Math.max(1, Math.round(width * scale)),
    height: Math.max(1, Math.round(height * scale)),
  };
}

// Not `getTextContent`, which iterates over a stream in a way that Safari lacks.
async function textOf(page) {
  const reader = page.streamTextContent().getReader();
  const parts = [];
  for (let next = await reader.read(); !next.done; next = await reader.read()) {
    next.value.items.forEach(({str, hasEOL}) =>
      parts.push(str, hasEOL ? '\n' : ''),
    );
  }
  return parts.join('');
}

function stillOf(page) {
  const viewport = page.getViewport({scale: 1});
  const {width, height} = viewport;
  const printed = (Math.max(width, height) * SAVED.dpi) / 72;
  const savedSide = Math.min(SAVED.maxSide, Math.max(SAVED.minSide, printed));
  return {
    ...withLongSide(viewport, FULL_SIDE),
    points: {width: Math.ceil(width), height: Math.ceil(height)},
    savedSize: withLongSide(viewport, savedSide),
    text: () => textOf(page),
    async draw(whole, rect = {x: 0, y: 0, ...whole}) {
      const canvas = createCanvas(rect);
      const [scaleX, scaleY] = [whole.width / width, whole.height / height];
      const transform = [scaleX, 0, 0, scaleY, -rect.x, -rect.y];
      await page.render({canvas, viewport, transform}).promise;
      return canvas;
    },
  };
}

async function openPages(pdf) {
  const recent = new Set();
  async function still(number) {
    const page = await pdf.getPage(number);
    recent.delete(page);
    recent.add(page);
    if (recent.size > PAGES_KEPT) {
      const [oldest] = recent;
      recent.delete(oldest);
      oldest.cleanup();
    }
    return stillOf(page);
  }

  const first = await still(1);
  return {
    ...first.points,
    pictureSize: {width: first.width, height: first.height},
    opaque: true,
    facts: {pageCount: pdf.numPages},
    decode: async (size) => ({image: await first.draw(size)}),
    sequence: {first: 1, count: pdf.numPages, drawable: true},
    still,
  };
}

const locked = () => ({
  pictureSize: A4,
  ...standInPicture(mdiFileLockOutline, {needsPassword: true}),
  refusal: new MediaError('password'),
});

export async function open(file, job) {
  const task = loadDocument(file, job.args.password);
  const close = () => task.destroy();
  try {
    return {...(await openPages(await task.promise)), close};
  } catch (error) {
    close();
    if (error.name === 'PasswordException') {
      return locked();
    }
    throw error;
  }
}
