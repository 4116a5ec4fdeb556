import {exec, transaction} from './connection';

/** The topic of changes to what may be shown. Even a covered screen follows it. */
export const CONCEALMENT = 'concealment';

/** The views NAME_folder, NAME_board and NAME_reference: empty unless `when`. */
const behindLock = (name, when) => [
  `CREATE TEMP VIEW ${name}_folder AS
    WITH RECURSIVE tree (id) AS (
      SELECT id FROM folder, lock_state WHERE locked AND ${when}
      UNION
      SELECT folder.id FROM folder JOIN tree ON folder.parentId = tree.id
    )
    SELECT id FROM tree`,

  `CREATE TEMP VIEW ${name}_board AS
    SELECT id FROM board, lock_state WHERE locked AND ${when}`,

  `CREATE TEMP VIEW ${name}_source AS
    SELECT seq FROM lock_state CROSS JOIN reference
    WHERE ${when} AND hidden = 1
    UNION ALL
    SELECT seq FROM reference WHERE folderId IN ${name}_folder
    UNION ALL
    SELECT seq FROM reference WHERE id IN (
      SELECT refId FROM canvas_item WHERE boardId IN ${name}_board
    )`,

  // A saved frame, page or view goes with what it was saved from.
  `CREATE TEMP VIEW ${name}_reference AS
    WITH RECURSIVE saved (seq, id) AS (
      SELECT child.seq, child.id FROM lock_state
      CROSS JOIN reference child INDEXED BY reference_parent
      CROSS JOIN reference parent ON parent.id = child.parentId
      WHERE ${when} AND child.parentId IS NOT NULL AND +parent.seq IN ${name}_source
      UNION
      SELECT child.seq, child.id FROM saved
      CROSS JOIN reference child ON child.parentId = saved.id
    )
    SELECT seq FROM ${name}_source UNION ALL SELECT seq FROM saved`,
];

// The one rule for what may be shown. Screens read only through these views.
// They are temporary, so the rule is code and the unlocked state is never stored.
//
// A visible reference is on one `shelf`: 'library', 'hidden' or 'trash'.
const RULE = [
  'CREATE TEMP TABLE lock_state (state TEXT NOT NULL)',

  ...behindLock('concealed', "state = 'locked'"),
  // What is concealed now, or will be when the app locks again.
  ...behindLock('guarded', "state != 'off'"),

  `CREATE TEMP VIEW visible_folder AS
    SELECT * FROM folder WHERE id NOT IN concealed_folder`,

  `CREATE TEMP VIEW visible_board AS
    SELECT * FROM board WHERE id NOT IN concealed_board`,

  `CREATE TEMP VIEW visible_reference AS
    SELECT *, CASE
      WHEN trashedAt IS NOT NULL THEN 'trash'
      WHEN hidden AND (SELECT state FROM lock_state) = 'off' THEN 'hidden'
      ELSE 'library'
    END AS shelf
    FROM reference
    WHERE (SELECT state FROM lock_state) != 'locked'
    OR seq NOT IN concealed_reference`,

  // A tag's name says something of its references, so it goes with the last of them.
  `CREATE TEMP VIEW visible_tag AS
    SELECT * FROM tag WHERE uses = 0 OR EXISTS (
      SELECT 1 FROM reference_tag
      WHERE tagId = tag.id AND seq NOT IN concealed_reference
    )`,

  // Every reference that is not visible on the shelf 'library'. A count leaves
  // these few out, and so need not read the row of each of the others.
  `CREATE TEMP VIEW outside_library AS
    SELECT seq FROM reference WHERE trashedAt IS NOT NULL
    UNION ALL
    SELECT seq FROM lock_state CROSS JOIN reference
    WHERE state = 'off' AND hidden = 1
    UNION ALL
    SELECT seq FROM concealed_reference`,
];

// Kept here too, so that a database that is opened again is as locked as before.
let lockState = 'off';

export async function installVisibilityRule() {
  for (const statement of RULE) await exec(statement);
  await exec('INSERT INTO lock_state VALUES (?)', [lockState]);
}

/** `state` is 'off' (no lock is set up), 'locked' or 'unlocked'. */
export function setLockState(state) {
  lockState = state;
  return transaction(['library', 'boards', CONCEALMENT], (tx) =>
    tx.exec('UPDATE lock_state SET state = ?', [state]),
  );
}
