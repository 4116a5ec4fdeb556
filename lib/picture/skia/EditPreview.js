import {useEffect, useEffectEvent} from 'react';
import {useWindowDimensions} from 'react-native';

import {fitWithin, PREVIEW_SIDE} from '../../media';
import {rectOf, wholePiece} from '../pieces';
import {editedSize, NO_EDITS, placeOfCrop, recipeKey} from '../recipe';
import {applyRecipe} from './apply-recipe';
import SceneCanvas from './SceneCanvas';
import {useOwnedImage, usePieces} from './use-images';

const NO_COLORS = {brightness: 0, contrast: 0, saturation: 0};

/** The original with its edits, laid out as `pieces` of the uncropped picture. */
function drawEdits(source, original, recipe, side) {
  const uncropped = {...recipe, crop: NO_EDITS.crop};
  const whole = editedSize(original, uncropped);
  const scale = fitWithin(whole, side).width / whole.width;
  const piece = (steps) => {
    const rect = placeOfCrop(original, steps);
    const longSide = Math.ceil(Math.max(rect.width, rect.height) * scale);
    const output = fitWithin(rect, longSide);
    return {
      rect,
      image: applyRecipe(source, {original, recipe: steps, output}),
    };
  };
  // Blocks start at the crop's corner, so the crop is drawn as it will be saved.
  const cropped =
    recipeKey(original, recipe) !== recipeKey(original, uncropped);
  const pieces = cropped
    ? [piece({...uncropped, pixelate: 0}), piece(recipe)]
    : [piece(recipe)];
  const dispose = () => pieces.forEach(({image}) => image.dispose());
  return {whole, pieces, dispose};
}

/** A whole original under a `recipe` that is not saved yet, filling `size`. */
export default function EditPreview({reference, recipe, size, backing}) {
  const {scale} = useWindowDimensions();
  const original = {...reference, editRecipe: null};
  const getSource = usePieces(original, [wholePiece(original, 'preview')]);
  const [drawn, setDrawn] = useOwnedImage();

  // When colours are the last step, the canvas adds them and a slider stays quick.
  const adjusted = recipe.pixelate > 0;
  const steps = adjusted ? recipe : {...recipe, ...NO_COLORS};
  const longSide = Math.max(size.width, size.height) * scale;
  const side = Math.min(PREVIEW_SIDE, Math.ceil(longSide));
  const draw = useEffectEvent(() => {
    const [{image: source}] = getSource();
    if (!source) return;
    const {rotation} = steps;
    setDrawn({...drawEdits(source, original, steps, side), adjusted, rotation});
  });
  const loaded = Boolean(getSource()[0].image);
  const key = recipeKey(original, steps);
  useEffect(() => {
    // At most once a frame, however fast a slider moves.
    const frame = requestAnimationFrame(() => draw());
    return () => cancelAnimationFrame(frame);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [key, side, loaded]);

  const shown = drawn?.rotation === recipe.rotation ? drawn : null;
  return (
    <SceneCanvas
      testID={shown ? 'edit-preview' : undefined}
      size={size}
      whole={shown?.whole ?? size}
      bounds={rectOf(size)}
      backing={backing}
      adjust={drawn?.adjusted ? NO_EDITS : recipe}
      getPieces={() => shown?.pieces ?? []}
    />
  );
}
