import {Box3, MathUtils, Matrix4, Vector3} from 'three';

export const FIELD_OF_VIEW = 30;

// A three-quarter view from a little above.
const VIEWPOINT = new Vector3(0.6, 0.42, 1).normalize();
const TO_WORLD = new Matrix4().lookAt(
  VIEWPOINT,
  new Vector3(),
  new Vector3(0, 1, 0),
);
const TO_VIEW = TO_WORLD.clone().invert();

/**
 * The pose `{position, target}` from which `outline` is centred and just fits.
 * `fill` is the share of the width and of the height that it may take.
 */
export function homePose(outline, aspect, fill) {
  const points = outline.map((point) => point.clone().applyMatrix4(TO_VIEW));
  const tangent = Math.tan(MathUtils.degToRad(FIELD_OF_VIEW / 2));
  const depth = new Box3().setFromPoints(points).getCenter(new Vector3()).z;

  // Slides two opposite sides of the view in until each touches the model.
  function fit(axis, slope) {
    const reach = (sign) =>
      points.reduce(
        (most, point) => Math.max(most, sign * point[axis] + point.z * slope),
        -Infinity,
      );
    const [high, low] = [reach(1), reach(-1)];
    return {middle: (high - low) / 2, distance: (high + low) / 2 / slope};
  }

  const across = fit('x', tangent * aspect * fill.width);
  const up = fit('y', tangent * fill.height);
  const at = (z) =>
    new Vector3(across.middle, up.middle, z).applyMatrix4(TO_WORLD).toArray();
  return {
    position: at(Math.max(across.distance, up.distance)),
    target: at(depth),
  };
}
