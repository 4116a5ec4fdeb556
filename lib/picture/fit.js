/** The pose at which a picture fits its stage. */
export const FITTED = {x: 0, y: 0, zoom: 1};

/** The largest size of the content's shape that the stage holds. */
export const fitInside = ({width, height}, stage) => ({
  width: Math.min(stage.width, (stage.height * width) / height),
  height: Math.min(stage.height, (stage.width * height) / width),
});
