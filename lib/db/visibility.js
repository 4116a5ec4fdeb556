import {exec, transaction} from './connection';

// The one rule for what may be shown. Screens read only through these views.
// They are temporary, so the rule is code and the unlocked state is never stored.
//
// A visible reference is on one `shelf`: 'library', 'hidden' or 'trash'.
const RULE = [
  'CREATE TEMP TABLE lock_state (state TEXT NOT NULL)',
  "INSERT INTO lock_state VALUES ('off')",

  `CREATE TEMP VIEW concealed_folder AS
    WITH RECURSIVE tree (id) AS (
      SELECT id FROM folder, lock_state WHERE locked AND state = 'locked'
      UNION
      SELECT folder.id FROM folder JOIN tree ON folder.parentId = tree.id
    )
    SELECT id FROM tree`,

  `CREATE TEMP VIEW concealed_board AS
    SELECT id FROM board, lock_state WHERE locked AND state = 'locked'`,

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
    WHERE (SELECT state FROM lock_state) != 'locked' OR (
      NOT hidden
      AND (folderId IS NULL OR folderId NOT IN concealed_folder)
      AND id NOT IN (
        SELECT refId FROM canvas_item
        WHERE refId IS NOT NULL AND boardId IN concealed_board
      )
    )`,
];

export async function installVisibilityRule() {
  for (const statement of RULE) await exec(statement);
}

/** `state` is 'off' (no lock is set up), 'locked' or 'unlocked'. */
export const setLockState = (state) =>
  transaction(['library', 'boards'], (tx) =>
    tx.exec('UPDATE lock_state SET state = ?', [state]),
  );
