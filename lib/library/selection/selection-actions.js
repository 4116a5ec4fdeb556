import {
  mdiDeleteForeverOutline,
  mdiEyeOffOutline,
  mdiEyeOutline,
  mdiFolderMoveOutline,
  mdiHeartOffOutline,
  mdiHeartOutline,
  mdiRestore,
  mdiTagOutline,
  mdiTrashCanOutline,
  mdiViewGridPlusOutline,
} from '@mdi/js';

import {
  listReferenceIds,
  restoreReferences,
  trashReferences,
  updateReferences,
} from '../../db';

const onAll = (write) => (ids) => write(ids).then(() => ids);
const set = (changes) => onAll((ids) => updateReferences(ids, changes));

// In an unlocked library a selection can hold what is hidden already.
async function hide(ids) {
  const before = new Set(await listReferenceIds({scope: {kind: 'hidden'}}));
  await updateReferences(ids, {hidden: true});
  return ids.filter((id) => !before.has(id));
}

// An action with no `change` opens the dialog of its name. `change` resolves to
// the ids that `undo` is given.
const ACTIONS = {
  tag: {icon: mdiTagOutline},
  move: {icon: mdiFolderMoveOutline},
  board: {icon: mdiViewGridPlusOutline},
  favourite: {icon: mdiHeartOutline, change: set({favourite: true})},
  unfavourite: {
    icon: mdiHeartOffOutline,
    change: set({favourite: false}),
    undo: set({favourite: true}),
  },
  hide: {
    icon: mdiEyeOffOutline,
    change: hide,
    undo: set({hidden: false}),
  },
  unhide: {
    icon: mdiEyeOutline,
    change: set({hidden: false}),
    undo: set({hidden: true}),
  },
  delete: {
    icon: mdiTrashCanOutline,
    change: onAll(trashReferences),
    undo: restoreReferences,
  },
  restore: {
    icon: mdiRestore,
    change: onAll(restoreReferences),
    undo: trashReferences,
  },
  purge: {icon: mdiDeleteForeverOutline},
};

const BY_SCOPE = {
  trash: ['restore', 'purge'],
  hidden: ['tag', 'move', 'favourite', 'unhide', 'delete'],
  favourites: ['tag', 'move', 'board', 'unfavourite', 'hide', 'delete'],
};
const ELSEWHERE = ['tag', 'move', 'board', 'favourite', 'hide', 'delete'];

export const actionsIn = (scope) =>
  (BY_SCOPE[scope.kind] ?? ELSEWHERE).map((name) => ({name, ...ACTIONS[name]}));
