// What a finger's movement means. Poses and frames are as in geometry.js.
import {clamp, panLimits, withinEdges, zoomAbout} from './geometry';

const AT_EDGE = 2;
const SWIPE_DISTANCE = 72;
// A flick counts for the distance that it would cover in this time.
const FLICK_SECONDS = 0.15;
const COAST_SECONDS = 0.8;
// An ease-out cubic starts at three times its mean speed.
const LAUNCH = 3;
const MIN_COAST_SPEED = 60;
const STIFFNESS = 0.4;

export function isZoomed({zoom}) {
  'worklet';

  return zoom > 1.01;
}

/**
 * 'pan', 'page', 'close' or 'info', from the first few dp of a drag. It holds to
 * the end, so a slanted swipe does one thing, and a pan never slips into paging.
 */
export function meaningOf(frame, pose, {x, y}) {
  'worklet';

  const sideways = Math.abs(x) > Math.abs(y);
  if (isZoomed(pose)) {
    const room = panLimits(frame, pose.zoom).x - Math.sign(x) * pose.x;
    return sideways && room < AT_EDGE ? 'page' : 'pan';
  }
  if (sideways) return 'page';
  return y > 0 ? 'close' : 'info';
}

/** The sign of a swipe that went far or fast enough, and 0 if it was taken back. */
export function swipeSign(distance, velocity) {
  'worklet';

  const reach = distance + velocity * FLICK_SECONDS;
  const carried = Math.abs(reach) > SWIPE_DISTANCE && reach * distance > 0;
  return carried ? Math.sign(distance) : 0;
}

/** Where a flung picture stops along one axis, and after how many ms. */
export function coast(from, velocity, low, high) {
  'worklet';

  if (Math.abs(velocity) < MIN_COAST_SPEED) return {to: from, duration: 0};
  const to = clamp(from + (velocity * COAST_SECONDS) / LAUNCH, low, high);
  return {to, duration: Math.abs((1000 * LAUNCH * (to - from)) / velocity)};
}

/** The point between two fingers and their `span`, or null for fewer. */
export function gripOf([a, b]) {
  'worklet';

  if (!b) return null;
  const span = Math.max(1, Math.hypot(a.x - b.x, a.y - b.y));
  return {x: (a.x + b.x) / 2, y: (a.y + b.y) / 2, span};
}

/** Follows a grip. Past the zoom's limits the picture still gives, but stiffly. */
export function pinched(frame, pose, {from, to}, max) {
  'worklet';

  const change = to.span / from.span;
  const past = pose.zoom < 1 || pose.zoom > max;
  const zoom = pose.zoom * (past ? change ** STIFFNESS : change);
  const {x, y} = zoomAbout(frame, pose, from, zoom);
  return {x: x + to.x - from.x, y: y + to.y - from.y, zoom};
}

/** The nearest pose within the zoom's limits and the picture's edges. */
export function restingPose(frame, pose, focus, max) {
  'worklet';

  const zoom = clamp(pose.zoom, 1, max);
  return withinEdges(frame, zoomAbout(frame, pose, focus, zoom));
}
