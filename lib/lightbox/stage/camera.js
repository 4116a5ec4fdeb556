// A camera is a pose (see geometry.js) held in three shared values.
import {Easing, makeMutable, withTiming} from 'react-native-reanimated';

/** Reanimated skips these animations when the user asks for reduced motion. */
export const GLIDE = {duration: 220, easing: Easing.out(Easing.cubic)};

export const createCamera = () => ({
  x: makeMutable(0),
  y: makeMutable(0),
  zoom: makeMutable(1),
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
