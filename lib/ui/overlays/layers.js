// What is open, bottom to top. Back, Esc and shortcuts go to the top layer.
import {useEffect, useRef} from 'react';
import {Keyboard} from 'react-native';

import {claimBack} from '../../platform/back';
import {onKey} from '../../platform/keys';

let layers = [];
let stopKeys;

const dismissTop = () => layers.at(-1)?.current.onDismiss();

function pressEscape(typing) {
  const top = layers.at(-1).current;
  if (typing && !top.modal) Keyboard.dismiss();
  else if (top.keys.Escape) top.keys.Escape({});
  else if (top.escape) top.onDismiss();
}

function handleKey({key, typing, repeat}) {
  if (key === 'Escape') {
    pressEscape(typing);
    return true;
  }
  if (typing) return false;
  const owner = [...layers]
    .reverse()
    .find(({current}) => current.keys[key] || current.modal);
  const action = owner?.current.keys[key];
  action?.({repeat});
  return Boolean(action);
}

function setLayers(next) {
  layers = next;
  claimBack(layers.length, dismissTop);
  stopKeys?.();
  stopKeys = layers.length > 0 ? onKey(handleKey) : null;
}

/**
 * Makes the caller a layer, closed by Back and (unless `escape` is false) Esc.
 * `keys` maps key names to actions. Keys pass through a layer that is not `modal`.
 */
export function useLayer(
  onDismiss,
  {active = true, modal = true, escape = true, keys = {}} = {},
) {
  const layer = useRef(null);
  useEffect(() => {
    layer.current = {onDismiss, modal, escape, keys};
  });
  useEffect(() => {
    if (!active) return undefined;
    setLayers([...layers, layer]);
    return () => setLayers(layers.filter((other) => other !== layer));
  }, [active]);
}
