import {editedSize, recipeOf} from './recipe';

const UNSIZED = {width: 1024, height: 1024};

/** A reference's size in its own pixels, as it is shown: cropped and rotated. */
export const displaySize = (reference) =>
  reference.width && reference.height
    ? editedSize(reference, recipeOf(reference))
    : UNSIZED;

export function aspectOf(reference) {
  const {width, height} = displaySize(reference);
  return width / height;
}
