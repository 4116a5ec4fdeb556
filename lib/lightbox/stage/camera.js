// A camera is a pose (see geometry.js) held in three shared values.
import {Easing, makeMutable, withTiming} from 'react-native-reanimated';

import {panLimits} from './geometry';
import {coast} from './swipes';

/** Reanimated skips these animations when the user asks for reduced motion. */
export const GLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};

export const createCamera = ({x, y, zoom}) => ({
  x: makeMutable(x),
  y: makeMutable(y),
  zoom: makeMutable(zoom),
});

export function poseOf({x, y, zoom}) {
  'worklet';

  return {x: x.get(), y: y.get(), zoom: zoom.get()};
}

export function jumpTo(camera, {x, y, zoom}) {
  'worklet';

  camera.x.set(x);
  camera.y.set(y);
  camera.zoom.set(zoom);
}

export function glideTo(camera, {x, y, zoom}) {
  'worklet';

  camera.x.set(withTiming(x, GLIDE));
  camera.y.set(withTiming(y, GLIDE));
  camera.zoom.set(withTiming(zoom, GLIDE));
}

/** Lets the picture coast, with `coasting` true meanwhile. Returns its last pose. */
export function fling(camera, frame, velocity, coasting) {
  'worklet';

  const {x, y, zoom} = poseOf(camera);
  const limit = panLimits(frame, zoom);
  const across = coast(x, velocity.x, -limit.x, limit.x);
  const down = coast(y, velocity.y, limit.minY, limit.maxY);
  const longest = Math.max(across.duration, down.duration);
  const run = (leg) =>
    withTiming(leg.to, {...GLIDE, duration: leg.duration}, () => {
      if (leg.duration === longest) coasting.set(false);
    });
  coasting.set(true);
  camera.x.set(run(across));
  camera.y.set(run(down));
  return {x: across.to, y: down.to, zoom};
}
