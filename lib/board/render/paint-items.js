import {paintReference} from './paint-reference';

const PAINTERS = {reference: paintReference};

/** Paints items in board units, back to front. */
export function paintItems(canvas, items, scene) {
  for (const item of items) PAINTERS[item.type](canvas, item, scene);
}
