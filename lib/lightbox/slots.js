// Lets a viewer or a panel keep its state in one component, and still draw in
// another part of the lightbox.
import {useLayoutEffect, useSyncExternalStore} from 'react';
import {View} from 'react-native';

import {createObservable} from '../basics/observable';
import {useLightbox} from './context';

export const createSlots = () => ({
  bar: createObservable(null),
  overlay: createObservable(null),
  still: createObservable(null),
  blank: createObservable(null),
});

export function useSlot(name) {
  const slot = useLightbox().slots[name];
  return useSyncExternalStore(slot.subscribe, slot.get);
}

function useFill(name, content) {
  const slot = useLightbox().slots[name];
  useLayoutEffect(() => {
    slot.set(content);
    return () => slot.set(null);
  }, [slot, content]);
}

/** Shows its children on the bottom scrim, where no touch reaches the stage. */
export function ViewerBar({children}) {
  useFill('bar', <View>{children}</View>);
  return null;
}

/**
 * Lays `children({stage, fit, camera, settled})` over the stage. The touches
 * that it catches never pan, page or close.
 */
export function StageOverlay({children}) {
  useFill('overlay', children);
  return null;
}

/** Mounted beside a message that takes the picture's place. It hides what needs one. */
export function NoPicture() {
  useFill('blank', true);
  return null;
}

/** Tells the panels which frame or page the viewer has on stage. */
export const useStillOnStage = (still) => useFill('still', still);

/** The picture on stage: a paused frame or a page, or else the reference. */
export function useShownPicture() {
  const {reference} = useLightbox();
  return useSlot('still') ?? reference;
}
