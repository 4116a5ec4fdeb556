import {packBoxes, referenceItems, startingSize} from '../db';
import {aspectOf} from '../picture';
import {reveal} from './camera';
import {edit, select} from './edits';
import {centredOn} from './geometry';

function add(stage, reference, box) {
  const added = referenceItems([{...box, refId: reference.id}], stage.items());
  stage.dispatch(edit([], added));
  stage.dispatch(select(added.map(({id}) => id)));
}

/** Places a reference in the free spot nearest the middle, and shows it. */
export function placeInView(stage, reference) {
  const size = startingSize(aspectOf(reference));
  const [box] = packBoxes([size], stage.items(), stage.camera);
  add(stage, reference, box);
  if (stage.ready()) stage.look(reveal(stage.camera, stage.size, box));
  stage.settle();
}

/** Places a reference with its middle on a point of the canvas. */
export function placeAt(stage, reference, point) {
  const size = startingSize(aspectOf(reference));
  add(stage, reference, centredOn(stage.toBoard(point), size));
}
