import {useEffect, useEffectEvent, useState} from 'react';

import {displaySize} from '../display-size';
import {isEdited, recipeKey, recipeOf} from '../recipe';
import {applyRecipe} from './apply-recipe';
import {asAnimation, decodeFile} from './decode';
import {useOwnedImage} from './use-images';

const MAX_SIDE = 4096;
// Browsers slow frames this short to a tenth of a second, and files count on it.
const SHORTEST_MS = 10;
const SLOWED_MS = 100;

function editedFrame(animation, reference) {
  const frame = animation.getCurrentFrame();
  if (!isEdited(reference)) return frame;
  const edited = applyRecipe(frame, {
    original: reference,
    recipe: recipeOf(reference),
    output: displaySize(reference),
  });
  frame.dispose();
  return edited;
}

/** The current frame of an animated reference, with its edits, or null. */
export function useAnimation(reference, {enabled, paused}) {
  const {uri, width, height} = reference;
  const playable = enabled && Math.max(width, height) <= MAX_SIDE;
  const [player, setPlayer] = useState(null);
  const [frame, setFrame] = useOwnedImage();
  const show = useEffectEvent((animation) =>
    setFrame(editedFrame(animation, reference)),
  );

  useEffect(() => {
    if (!playable) return undefined;
    let wanted = true;
    // One that cannot be played still shows its first frame.
    const loading = decodeFile(uri, asAnimation).catch(() => null);
    loading.then((animation) => wanted && setPlayer(animation));
    return () => {
      wanted = false;
      setPlayer(null);
      setFrame(null);
      loading.then((animation) => animation?.dispose());
    };
  }, [playable, uri, setFrame]);

  const edits = playable && recipeKey(reference, reference.editRecipe);
  useEffect(() => {
    if (!player || !playable) return undefined;
    let timer;
    let due = Date.now();
    const play = () => {
      show(player);
      if (paused) return;
      const duration = player.currentFrameDuration();
      due = Math.max(
        Date.now(),
        due + (duration > SHORTEST_MS ? duration : SLOWED_MS),
      );
      timer = setTimeout(
        () => player.decodeNextFrame() >= 0 && play(),
        due - Date.now(),
      );
    };
    play();
    return () => clearTimeout(timer);
    // eslint-disable-next-line react-hooks/exhaustive-deps -- an effect event is not a dependency
  }, [player, playable, paused, edits]);

  return playable ? frame : null;
}
