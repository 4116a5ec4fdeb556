// What the commands do to the selection.
import {newId} from '../db';
import {
  addItems,
  connectorsOf,
  removeItems,
  replaceItems,
  replaceMoved,
  selectItems,
  withoutConnectors,
} from './changes';
import {moveItems} from './geometry';
import {backToFront} from './history';
import {selectedItems} from './open-board';
import {packItems} from './transforms';

const COPY_OFFSET = 24;

export const selection = (stage) => selectedItems(stage.board());
export const movable = (stage) => withoutConnectors(selection(stage));

export const remove = (stage) => removeItems(stage, selection(stage));

/** The copies have groups of their own, and the connectors that run between them. */
export function duplicate(stage) {
  const items = movable(stage);
  const copyIds = new Map(items.map(({id}) => [id, newId()]));
  const inner = connectorsOf(stage, items).filter(
    ({fromId, toId}) => copyIds.has(fromId) && copyIds.has(toId),
  );
  const copyOf = (id) => {
    if (!copyIds.has(id)) copyIds.set(id, newId());
    return copyIds.get(id);
  };
  const offset = COPY_OFFSET / stage.camera.zoom;
  const copies = moveItems(
    [...items, ...inner].sort(backToFront),
    offset,
    offset,
  ).map((item) => ({
    ...item,
    id: copyOf(item.id),
    ...(item.groupId && {groupId: copyOf(item.groupId)}),
    ...(item.fromId && {fromId: copyOf(item.fromId), toId: copyOf(item.toId)}),
  }));
  selectItems(stage, addItems(stage, copies));
}

/** Whether the selection is more than one item or group. */
export const hasParts = (stage) =>
  new Set(movable(stage).map(({id, groupId}) => groupId ?? id)).size > 1;

export function group(stage) {
  const groupId = newId();
  replaceItems(
    stage,
    movable(stage).map((item) => ({...item, groupId})),
  );
}

export const ungroup = (stage) =>
  replaceItems(
    stage,
    selection(stage).flatMap(({groupId, ...item}) => (groupId ? item : [])),
  );

export function pack(stage) {
  const items = new Set(movable(stage));
  const others = withoutConnectors(stage.items()).filter(
    (item) => !items.has(item),
  );
  replaceMoved(stage, packItems([...items], others));
}

/** Moves the selection by screen points. */
export const nudge = (dx, dy) => (stage) => {
  const {zoom} = stage.camera;
  replaceMoved(stage, moveItems(movable(stage), dx / zoom, dy / zoom));
};

/** `reorder` is one of z-order.js. */
export const restack = (reorder) => (stage) =>
  replaceItems(stage, reorder(stage.items(), selection(stage)));

export const recolour = (stage, strokeColor) =>
  replaceItems(
    stage,
    selection(stage).flatMap((item) =>
      item.strokeColor ? {...item, strokeColor} : [],
    ),
  );
