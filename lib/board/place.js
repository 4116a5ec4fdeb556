// Puts new references, notes and palettes on the board.
import {boundsOf, newId, packBoxes, startingSize} from '../db';
import {aspectOf} from '../picture';
import {NOTE_PAPERS} from '../ui/theme';
import {reveal} from './camera';
import {addItems, selectItems, withoutConnectors} from './changes';
import {centreOf} from './geometry';
import {NOTE_SIDE, paletteSize} from './items';

const referenceFields = (reference) => ({
  type: 'reference',
  refId: reference.id,
  ...startingSize(aspectOf(reference)),
});

/** For what must be as readable at this zoom as it is at 100%. */
const atZoom = ({camera: {zoom}}, {w, h}) => ({w: w / zoom, h: h / zoom});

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

/** Packs references around a point of the canvas. */
export function placeAt(stage, references, point) {
  const fields = references.map(referenceFields);
  add(stage, fields, packBoxes(fields, [], stage.toBoard(point)));
}

/** Adds a note and starts typing in it. The two are one undo step. */
export function placeNote(stage) {
  const stepKey = newId();
  const size = atZoom(stage, {w: NOTE_SIDE, h: NOTE_SIDE});
  const note = {type: 'note', text: '', colors: [NOTE_PAPERS[0]], ...size};
  const [{id}] = addInView(stage, [note], {stepKey});
  stage.update({typing: {id, stepKey}});
}

export function placePalette(stage, colors, besideItem) {
  const palette = {
    type: 'palette',
    colors,
    ...atZoom(stage, paletteSize(colors)),
  };
  addInView(stage, [palette], {near: besideItem && centreOf(besideItem)});
}
