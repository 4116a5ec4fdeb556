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

  `CREATE TEMP VIEW concealed_reference AS
    SELECT seq FROM lock_state CROSS JOIN reference
    WHERE state = 'locked' AND hidden = 1
    UNION ALL
    SELECT seq FROM reference WHERE folderId IN concealed_folder
    UNION ALL
    SELECT seq FROM reference WHERE id IN (
      SELECT refId FROM canvas_item WHERE boardId IN concealed_board
    )`,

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

export async function installVisibilityRule() {
  for (const statement of RULE) await exec(statement);
}

/** `state` is 'off' (no lock is set up), 'locked' or 'unlocked'. */
export const setLockState = (state) =>
  transaction(['library', 'boards'], (tx) =>
    tx.exec('UPDATE lock_state SET state = ?', [state]),
  );
