import {useEffect, useEffectEvent} from 'react';
import {useWindowDimensions} from 'react-native';

import {fitWithin, PREVIEW_SIDE} from '../../media';
import {rectOf, wholePiece} from '../pieces';
import {editedSize, NO_EDITS, recipeKey} from '../recipe';
import {applyRecipe} from './apply-recipe';
import SceneCanvas from './SceneCanvas';
import {useOwnedImage, usePieces} from './use-images';

const NO_COLORS = {brightness: 0, contrast: 0, saturation: 0};

/** An original under a `recipe` that is not saved yet, filling `size`. */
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
    const output = fitWithin(editedSize(original, steps), side);
    const image = applyRecipe(source, {original, recipe: steps, output});
    const {rotation} = steps;
    setDrawn({image, adjusted, rotation, dispose: () => image.dispose()});
  });
  const loaded = Boolean(getSource()[0].image);
  const key = recipeKey(original, steps);
  useEffect(() => {
    // At most once a frame, however fast a slider moves.
    const frame = requestAnimationFrame(() => draw());
    return () => cancelAnimationFrame(frame);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [key, side, loaded]);

  const image = drawn?.rotation === recipe.rotation ? drawn.image : null;
  return (
    <SceneCanvas
      testID={image ? 'edit-preview' : undefined}
      size={size}
      whole={size}
      bounds={rectOf(size)}
      backing={backing}
      adjust={drawn?.adjusted ? NO_EDITS : recipe}
      getPieces={() => [{image, rect: rectOf(size)}]}
    />
  );
}
