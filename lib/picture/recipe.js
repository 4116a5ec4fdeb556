// A recipe is applied in one order: crop, rotate, flip, adjust, pixelate.
// Its crop is in shares of the original, from 0 to 1.

export const NO_EDITS = {
  crop: {x: 0, y: 0, w: 1, h: 1},
  rotation: 0,
  flipH: false,
  flipV: false,
  brightness: 0,
  contrast: 0,
  saturation: 0,
  pixelate: 0,
};

export const recipeOf = ({editRecipe}) => ({...NO_EDITS, ...editRecipe});

function cropSpan(start, length, pixels) {
  const from = Math.min(pixels - 1, Math.round(start * pixels));
  return [from, Math.max(1, Math.round((start + length) * pixels) - from)];
}

/** The crop in the original's whole pixels. */
export function cropRect(size, {crop}) {
  const [x, width] = cropSpan(crop.x, crop.w, size.width);
  const [y, height] = cropSpan(crop.y, crop.h, size.height);
  return {x, y, width, height};
}

export function editedSize(size, recipe) {
  const {width, height} = cropRect(size, recipe);
  return recipe.rotation % 180
    ? {width: height, height: width}
    : {width, height};
}

/** The same text for recipes that give the same picture, fit for a file name. */
export function recipeKey(size, recipe) {
  const {crop, ...steps} = {...NO_EDITS, ...recipe};
  return Object.values({...cropRect(size, {crop}), ...steps})
    .map(Number)
    .join('_');
}

export const isEdited = (reference) =>
  Boolean(reference.editRecipe) &&
  recipeKey(reference, reference.editRecipe) !== recipeKey(reference, NO_EDITS);

/** Turns what is seen by 90 or -90 degrees, which swaps the axes of its flips. */
export const rotated = (recipe, degrees) => ({
  ...recipe,
  rotation: (recipe.rotation + degrees + 360) % 360,
  flipH: recipe.flipV,
  flipV: recipe.flipH,
});

const turn = ({x, y, w, h}, degrees) =>
  degrees % 360 === 0
    ? {x, y, w, h}
    : turn({x: 1 - y - h, y: x, w: h, h: w}, degrees - 90);

const flip = ({x, y, w, h}, {flipH, flipV}) => ({
  x: flipH ? 1 - x - w : x,
  y: flipV ? 1 - y - h : y,
  w,
  h,
});

/** Where a part of the unit square goes when it is rotated and flipped. */
export const orient = (part, recipe) =>
  flip(turn(part, recipe.rotation), recipe);

export const unorient = (part, recipe) =>
  turn(flip(part, recipe), 360 - recipe.rotation);

/** Where the crop lies on the whole picture, once that is rotated and flipped. */
export function placeOfCrop(size, recipe) {
  const crop = cropRect(size, recipe);
  const whole = editedSize(size, {...recipe, crop: NO_EDITS.crop});
  const {x, y} = orient(
    {
      x: crop.x / size.width,
      y: crop.y / size.height,
      w: crop.width / size.width,
      h: crop.height / size.height,
    },
    recipe,
  );
  return {
    x: Math.round(x * whole.width),
    y: Math.round(y * whole.height),
    ...editedSize(size, recipe),
  };
}

/** The original's pixels that a `region` of the edited picture comes from. */
export function sourceRegion(size, recipe, region) {
  const crop = cropRect(size, recipe);
  const {width, height} = editedSize(size, recipe);
  const {x, y, w, h} = unorient(
    {
      x: region.x / width,
      y: region.y / height,
      w: region.width / width,
      h: region.height / height,
    },
    recipe,
  );
  return {
    x: crop.x + Math.round(x * crop.width),
    y: crop.y + Math.round(y * crop.height),
    width: Math.round(w * crop.width),
    height: Math.round(h * crop.height),
  };
}
