import {transaction} from './connection';
import {IN_LIST} from './ids';

const setTrashedAt = (ids, time) =>
  transaction(['library'], (tx) =>
    tx.exec(`UPDATE reference SET trashedAt = ? WHERE id ${IN_LIST}`, [
      time,
      JSON.stringify(ids),
    ]),
  );

export const trashReferences = (ids) => setTrashedAt(ids, Date.now());
export const restoreReferences = (ids) => setTrashedAt(ids, null);
