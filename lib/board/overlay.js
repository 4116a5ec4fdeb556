// What is drawn over the items, in screen points.
import {boxOnScreen} from './camera';
import {withoutConnectors} from './changes';
import {grow} from './geometry';
import {cornersOnBoard, frameOf, toWorld} from './items';
import {selectedItems} from './open-board';

const TURN_HANDLE_GAP = 32;
const THINNEST_FRAME = 12;
const MOST_OUTLINES = 100;

const onScreen = ({camera, size}, box) => ({
  ...boxOnScreen(camera, size, box),
  rotation: box.rotation,
});

/** `{frame, corners, turn}` for these items. Connectors alone have no handles. */
export function handlesOf(stage, items) {
  const solid = withoutConnectors(items);
  if (solid.length === 0) return null;
  const exact = onScreen(stage, frameOf(solid));
  const margin = Math.max(0, THINNEST_FRAME - Math.min(exact.w, exact.h)) / 2;
  const frame = {...exact, ...grow(exact, margin)};
  return {
    frame,
    corners: cornersOnBoard(frame),
    turn: toWorld(frame, {x: frame.w / 2, y: -TURN_HANDLE_GAP}),
  };
}

/**
 * `outlines` are lists of four corners, `handles` are points, `stem` is the two
 * ends of the line to the turning handle, and `marquee` is a box.
 */
export function overlayOf(stage) {
  const items = selectedItems(stage.board());
  const lifted = new Map(stage.lifted.map((item) => [item.id, item]));
  const shown = items.map((item) => lifted.get(item.id) ?? item);
  const handles = handlesOf(stage, shown);
  const each = (shown.length > 1 || !handles) && shown.length <= MOST_OUTLINES;
  return {
    outlines: [
      ...(each
        ? shown.map((item) => cornersOnBoard(onScreen(stage, item)))
        : []),
      ...(handles ? [handles.corners] : []),
    ],
    handles: handles ? [...handles.corners, handles.turn] : [],
    stem: handles && [
      toWorld(handles.frame, {x: handles.frame.w / 2, y: 0}),
      handles.turn,
    ],
    marquee:
      stage.marquee && boxOnScreen(stage.camera, stage.size, stage.marquee),
  };
}
