import {useEffect, useReducer, useState} from 'react';

import {acquireImage, imageKey, peekImage} from '../skia-images';

/**
 * Holds the images of `pieces`, and renders again as each one arrives. Returns a
 * function that gives the pieces, each with its `image` if that has loaded.
 */
export function usePieces(reference, pieces) {
  const [, arrived] = useReducer((count) => count + 1, 0);
  const key = pieces.map(({size}) => imageKey(reference, size)).join();
  const getPieces = () =>
    pieces.map(({size, rect}) => ({rect, image: peekImage(reference, size)}));
  const shown = getPieces();
  useEffect(() => {
    let wanted = true;
    const held = pieces.map(({size}) => acquireImage(reference, size));
    held.forEach(({loading}, index) =>
      // Where a piece fails, the softer one under it stays.
      loading
        .then(() => wanted && !shown[index].image && arrived())
        .catch(() => {}),
    );
    return () => {
      wanted = false;
      held.forEach(({release}) => release());
    };
    // eslint-disable-next-line react-hooks/exhaustive-deps -- the key stands for the pieces
  }, [key]);
  return getPieces;
}

/** State for an image, which is disposed once another has taken its place. */
export function useOwnedImage() {
  const [image, setImage] = useState(null);
  useEffect(() => () => image?.dispose(), [image]);
  return [image, setImage];
}
