// Frames and poses are as in geometry.js.
import {fitInside, FITTED} from '../../picture/fit';
import {withinEdges} from './geometry';

export const NO_BARS = {top: 0, bottom: 0};

/**
 * Fits content between the bars, whose scrims would dim its values. Where they
 * take over half of the stage, the picture lies under them instead.
 */
export function frameOf(content, stage, wanted) {
  const bars = wanted.top + wanted.bottom > stage.height / 2 ? NO_BARS : wanted;
  const height = stage.height - bars.top - bars.bottom;
  return {stage, bars, fit: fitInside(content, {width: stage.width, height})};
}

export const fittedIn = (frame) => withinEdges(frame, FITTED);

/** The pose in `after` that looks just as `pose` did in `before`. */
export const sameLook = (before, after, pose) => ({
  ...pose,
  zoom: (pose.zoom * before.fit.width) / after.fit.width,
});
