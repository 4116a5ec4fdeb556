// What each type of item holds, and its geometry, with no Skia.
//
// Every item has {id, type, x, y, w, h, rotation, z} and may have a groupId. The
// box is in board units, y pointing down, and is then turned by `rotation`
// degrees clockwise about its middle. "Local" geometry is measured from the top
// left of the box before that turn.
//
//   reference  refId
//   note       text, colors: [paper]
//   palette    colors
//   shape      shape: rectangle | ellipse | line | arrow, and `points` for the last two
//   connector  fromId, toId, and `points`, which are saved again when an end moves
//   stroke     points
//
// The last three also have strokeColor and strokeWidth. `points` is a flat list,
// x, y, x, y…, in shares of the box from 0 to 1, so a resize leaves it alone.
export {extentOf} from '../../db';
export {connectorBetween, rejoin} from './connector';
export {cornersOnBoard, frameOf, toLocal, toWorld} from './frame';
export {NOTE_SIDE, noteLayout} from './note';
export {paletteCells, paletteSize} from './palette';
export {pathOf, toSvgPath, VERBS} from './paths';
export {endsOf, localPoints, spanning} from './points';
