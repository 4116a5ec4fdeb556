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

import {restoreReferences, trashReferences, updateReferences} from '../../db';

const set = (changes) => (ids) => updateReferences(ids, changes);

// An action with no `change` opens the dialog of its name.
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
    change: set({hidden: true}),
    undo: set({hidden: false}),
  },
  unhide: {
    icon: mdiEyeOutline,
    change: set({hidden: false}),
    undo: set({hidden: true}),
  },
  delete: {
    icon: mdiTrashCanOutline,
    change: trashReferences,
    undo: restoreReferences,
  },
  restore: {icon: mdiRestore, change: restoreReferences, undo: trashReferences},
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
