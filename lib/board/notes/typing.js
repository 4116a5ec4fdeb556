import {clampZoom, visibleBox} from '../camera';
import {edit} from '../edits';
import {centreOf, contains} from '../geometry';
import {extentOf, NOTE_SIDE} from '../items';

// In screen points: the least that a note can be read at, and the room for NoteBar.
const READABLE_SIDE = 120;
const BAR_ROOM = 64;

/** Saves a change to the note being typed. All changes until Done are one undo step. */
export function changeNote(stage, changes) {
  const {id, stepKey} = stage.typing;
  const note = stage.itemById(id);
  stage.dispatch(edit([note], [{...note, ...changes}], stepKey));
}

/** The camera as it is when the note can be read there, or else one close on the note. */
export function cameraForTyping(camera, size, note) {
  const extent = extentOf(note);
  const side = Math.min(note.w, note.h);
  const view = visibleBox(camera, size);
  const clear = {...view, h: view.h - BAR_ROOM / camera.zoom};
  if (contains(clear, extent) && side * camera.zoom >= READABLE_SIDE)
    return camera;
  const fitting = Math.min(
    size.width / extent.w,
    (size.height - BAR_ROOM) / extent.h,
  );
  const wanted = Math.min(
    Math.max(camera.zoom, NOTE_SIDE / side),
    0.9 * fitting,
  );
  const zoom = clampZoom(wanted);
  const {x, y} = centreOf(extent);
  return {x, y: y + BAR_ROOM / 2 / zoom, zoom};
}
