// The ways to change a board. Each is one undo step, and keeps connectors joined.
import {newId} from '../db';
import {edit, select} from './edits';
import {backToFront} from './history';
import {rejoin} from './items';

const idsOf = (items) => items.map(({id}) => id);

/** A connector only follows its ends, so it is not moved, grouped or copied by itself. */
export const withoutConnectors = (items) =>
  items.filter(({type}) => type !== 'connector');

export function connectorsOf(stage, items) {
  const ids = new Set(idsOf(items));
  return stage
    .items()
    .filter(({fromId, toId}) => ids.has(fromId) || ids.has(toId));
}

/** `moved`, with the `connectors` joined to them again, back to front. */
export function joined(stage, moved, connectors) {
  const byId = new Map(moved.map((item) => [item.id, item]));
  const end = (id) => byId.get(id) ?? stage.itemById(id);
  return connectors
    .map((item) => ({...item, ...rejoin(end(item.fromId), end(item.toId))}))
    .concat(moved)
    .sort(backToFront);
}

/** Puts new versions of items in the place of the old. */
export function replaceItems(stage, items) {
  if (items.length === 0) return;
  const before = items.map(({id}) => stage.itemById(id));
  stage.dispatch(edit(before, items));
}

export const replaceMoved = (stage, moved) =>
  replaceItems(stage, joined(stage, moved, connectorsOf(stage, moved)));

/** Adds items in front of the rest, and returns them with their ids. */
export function addItems(stage, fields, stepKey) {
  const front = stage.items().at(-1)?.z ?? 0;
  const added = fields.map((item, index) => ({
    id: newId(),
    rotation: 0,
    ...item,
    z: front + 1 + index,
  }));
  stage.dispatch(edit([], added, stepKey));
  return added;
}

export function removeItems(stage, items) {
  if (items.length === 0) return;
  stage.dispatch(
    edit([...new Set([...items, ...connectorsOf(stage, items)])], []),
  );
}

/** The ids of these items and of the rest of their groups. */
export function withGroups(stage, items) {
  const groups = new Set(items.flatMap(({groupId}) => groupId ?? []));
  const members = groups.size
    ? stage.items().filter(({groupId}) => groups.has(groupId))
    : [];
  return [...new Set(idsOf([...items, ...members]))];
}

export const selectItems = (stage, items) =>
  stage.dispatch(select(withGroups(stage, items)));
