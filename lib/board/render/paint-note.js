import {boundsOf} from '../../db';
import {cornersOf} from '../geometry';
import {toLocal} from '../items';
import {MARKS} from '../marks';
import {paintMarks} from './paint-marks';

const inFrameOf = (item, region) =>
  boundsOf(
    cornersOf(region).map((corner) => ({...toLocal(item, corner), w: 0, h: 0})),
  );

export const paintNote = (canvas, note, {density, region}) =>
  paintMarks(canvas, MARKS.note(note), {
    density,
    region: region && inFrameOf(note, region),
  });
