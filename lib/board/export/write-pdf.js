// Describes a board as figures, which the media engine writes as a PDF.
import {ImageDecoder} from '../../media';
import {ensurePicture} from '../../picture';
import {toSvgPath} from '../items';
import {MARKS, missingMarks, ownBox} from '../marks';
import {exportBounds} from './extent';
import {withPieces} from './pieces';

// Pixels a unit, which is a point: 216 dpi. A board full of pictures gets less.
const DENSITY = 3;
const MAX_PIXELS = 150e6;

function densityOf(items) {
  const area = items.reduce(
    (sum, {type, w, h}) => sum + (type === 'reference' ? w * h : 0),
    0,
  );
  return Math.min(DENSITY, Math.sqrt(MAX_PIXELS / area));
}

async function pictureMarks(item, density, job) {
  async function store({whole, tiles}, reference) {
    const backing = {box: whole.box, fill: job.colors.pictureBacking};
    const marks = reference.hasAlpha ? [backing] : [];
    for (const {size, box} of tiles.length > 0 ? tiles : [whole]) {
      const picture = await ensurePicture(reference, size, job.signal);
      marks.push({picture, box, density});
    }
    return marks;
  }
  const own = {...item, ...ownBox(item)};
  const marks = await withPieces(own, density, job, store);
  return marks ?? missingMarks(item, job.colors);
}

const vectorMarks = (item) =>
  MARKS[item.type](item).map((mark) =>
    mark.path ? {...mark, path: toSvgPath(mark.path)} : mark,
  );

export async function writePdf(path, job) {
  const {items, title, colors, signal} = job;
  const bounds = exportBounds(items);
  const density = densityOf(items);
  const ground = {box: ownBox(bounds), fill: colors.ground};
  const figures = [{frame: bounds, marks: [ground]}];
  for (const [index, item] of items.entries()) {
    const {x, y, w, h, rotation} = item;
    let marks;
    if (item.type === 'reference') {
      marks = await pictureMarks(item, density, job);
      job.onProgress((index + 1) / items.length);
    } else {
      marks = vectorMarks(item);
    }
    figures.push({frame: {x, y, w, h, rotation}, marks});
    if (signal.aborted) return {};
  }
  job.onProgress(1);
  const options = {signal, urgent: true};
  await ImageDecoder.writePdf({title, bounds, figures}, path, options);
  return {};
}
