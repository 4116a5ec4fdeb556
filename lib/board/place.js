// Puts new references, notes and palettes on the board.
import {boundsOf, newId, packBoxes, startingSize} from '../db';
import {aspectOf} from '../picture';
import {NOTE_PAPERS} from '../ui/theme';
import {reveal} from './camera';
import {addItems, selectItems, withoutConnectors} from './changes';
import {centreOf} from './geometry';
import {NOTE_SIDE, paletteSize} from './items';

// The tallest that a new note is, against a picture of the usual height.
const NOTE_IN_PICTURES = 1.5;

const referenceFields = (reference) => ({
  type: 'reference',
  refId: reference.id,
  ...startingSize(aspectOf(reference)),
});

/**
 * The size of a note or palette: as readable at this zoom as at 100%, but when
 * zoomed far out, not so large that it dwarfs the pictures.
 */
function atZoom(stage, {w, h}) {
  const heights = stage
    .items()
    .flatMap((item) => (item.type === 'reference' ? item.h : []))
    .sort((a, b) => a - b);
  const usual = heights[Math.floor(heights.length / 2)] ?? Infinity;
  const most = Math.max(1, (NOTE_IN_PICTURES * usual) / NOTE_SIDE);
  const scale = Math.min(1 / stage.camera.zoom, most);
  return {w: w * scale, h: h * scale};
}

function add(stage, fields, boxes, stepKey) {
  const placed = fields.map((item, index) => ({...item, ...boxes[index]}));
  const added = addItems(stage, placed, stepKey);
  stage.chooseTool('select');
  selectItems(stage, added);
  return added;
}

function addInView(stage, fields, {near = stage.camera, stepKey} = {}) {
  const boxes = packBoxes(fields, withoutConnectors(stage.items()), near);
  const added = add(stage, fields, boxes, stepKey);
  if (stage.ready())
    stage.look(reveal(stage.camera, stage.size, boundsOf(boxes)));
  stage.settle();
  return added;
}

/** Packs references into the free spot nearest the middle, and shows them. */
export const placeInView = (stage, references) =>
  addInView(stage, references.map(referenceFields));

const addAt = (stage, fields, {point, stepKey}) =>
  add(stage, fields, packBoxes(fields, [], stage.toBoard(point)), stepKey);

/** Packs references around a point of the canvas. */
export const placeAt = (stage, references, point) =>
  addAt(stage, references.map(referenceFields), {point});

/** An item that was dropped at a `point` goes there, and any other to a free spot. */
const addOne = (stage, item, where) =>
  (where.point ? addAt : addInView)(stage, [item], where)[0];

/** Adds a note and starts typing in it. The two are one undo step. */
export function placeNote(stage, point) {
  const stepKey = newId();
  const size = atZoom(stage, {w: NOTE_SIDE, h: NOTE_SIDE});
  const note = {type: 'note', text: '', colors: [NOTE_PAPERS[0]], ...size};
  const {id} = addOne(stage, note, {point, stepKey});
  stage.update({typing: {id, stepKey}});
}

export function placePalette(stage, colors, {beside, point} = {}) {
  const size = atZoom(stage, paletteSize(colors));
  const near = beside && centreOf(beside);
  addOne(stage, {type: 'palette', colors, ...size}, {near, point});
}
