// What panels and viewers may use of the lightbox.
import {createContext, useContext, useEffect, useLayoutEffect} from 'react';

export const LightboxContext = createContext(null);

/**
 * - `reference`, and the `view` ({scope, text, sort}) that it was opened from
 * - `show(reference)`: goes to another one, in the view or not
 * - `close()`, `openPanel(name, props)`, `closePanel()`
 * - `remove()`: to Trash, or out of it, with Undo
 * - `putAway({change, undo, message})`: any other write that takes the reference
 *   out of the view. `change` and `undo` are given `[id]`.
 * - `look`: the study aids, surround and backing (see use-look.js)
 * - `run(command)`: anything in shortcuts.js
 */
export const useLightbox = () => useContext(LightboxContext);

/** Lets the viewer on stage answer commands of shortcuts.js, such as `play`. */
export function useViewerCommands(commands) {
  const {viewerCommands} = useLightbox();
  useEffect(() => {
    viewerCommands.current = commands;
    return () => {
      viewerCommands.current = {};
    };
  });
}

/** Makes the stage fit and zoom content of another size than the reference's. */
export function useContentSize(size) {
  const {setContentSize} = useLightbox();
  const {width, height} = size ?? {};
  useLayoutEffect(() => {
    if (!width || !height) return undefined;
    setContentSize({width, height});
    return () => setContentSize(null);
  }, [width, height, setContentSize]);
}
