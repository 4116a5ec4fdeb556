import {useSyncExternalStore} from 'react';

import {boxOnScreen} from './camera';

/** Renders again only when what `read(stage)` returns has changed. */
export const useStageValue = (stage, read) =>
  useSyncExternalStore(stage.subscribe, () => read(stage));

/** The style that lays a view over an item, as the item or the camera moves. */
export function useItemPlace(stage, id) {
  const item = useStageValue(
    stage,
    () => stage.lifted.find((other) => other.id === id) ?? stage.itemById(id),
  );
  const camera = useStageValue(stage, () => stage.camera);
  const size = useStageValue(stage, () => stage.size);
  if (!item) return {};
  const {x, y, w, h} = boxOnScreen(camera, size, item);
  const transform = [{rotate: `${item.rotation}deg`}];
  const place = {
    position: 'absolute',
    left: x,
    top: y,
    width: w,
    height: h,
    transform,
  };
  return {item, place, size, zoom: camera.zoom};
}
