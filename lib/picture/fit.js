/** The pose at which a picture fits its stage. */
export const FITTED = {x: 0, y: 0, zoom: 1};

/** The largest size of the content's shape that the stage holds. */
export function fitInside(content, stage) {
  const scale = Math.min(
    stage.width / content.width,
    stage.height / content.height,
  );
  return {width: content.width * scale, height: content.height * scale};
}
