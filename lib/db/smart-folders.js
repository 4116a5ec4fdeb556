import {holdingColour} from './colours';
import {query, transaction} from './connection';
import {newId} from './ids';
import {LibraryError} from './library-error';
import {cleanName, sortName} from './names';
import {matchQuery} from './search-words';

const DAY_MS = 24 * 60 * 60 * 1000;
const NOTHING = ['0'];

const not = (op) => (op === 'isNot' ? 'NOT' : '');
const isText = (value) => typeof value === 'string' && value !== '';

// A rule is {field, op, value}. `sql` gives its condition, then its parameters.
const RULES = {
  // A deleted tag matches nothing, even as "isn't".
  tag: {
    valid: isText,
    sql: ({op, value}) => [
      `EXISTS (SELECT 1 FROM tag WHERE id = ?)
      AND r.seq ${not(op)} IN (SELECT seq FROM reference_tag WHERE tagId = ?)`,
      value,
      value,
    ],
  },
  type: {valid: isText, sql: ({op, value}) => [`${not(op)} r.kind = ?`, value]},
  favourite: {
    valid: (value) => typeof value === 'boolean',
    sql: ({value}) => ['r.favourite = ?', Number(value)],
  },
  added: {
    valid: (value) => Number.isInteger(value) && value > 0,
    sql: ({value}) => ['r.addedAt >= ?', Date.now() - value * DAY_MS],
  },
  colour: {
    valid: isText,
    sql: ({value}) => [`r.seq IN (${holdingColour(value)})`],
  },
  text: {
    valid: (value) => isText(value) && matchQuery(value) !== '',
    sql: ({value}) => [
      'r.seq IN (SELECT rowid FROM search_index(?))',
      matchQuery(value),
    ],
  },
};

const toSmartFolder = (row) => ({...row, rules: JSON.parse(row.rules)});

export async function listSmartFolders() {
  const rows = await query('SELECT * FROM smart_folder');
  return rows
    .map(toSmartFolder)
    .sort((a, b) => (sortName(a.name) < sortName(b.name) ? -1 : 1));
}

/** The condition on `r` that a smart folder stands for, then its parameters. */
export async function smartFolderCondition(id) {
  const [row] = await query('SELECT * FROM smart_folder WHERE id = ?', [id]);
  if (!row) return NOTHING;
  const {match, rules} = toSmartFolder(row);
  const parts = rules.map((rule) => RULES[rule.field].sql(rule));
  return [
    parts.map(([sql]) => `(${sql})`).join(match === 'all' ? ' AND ' : ' OR '),
    ...parts.flatMap(([, ...params]) => params),
  ];
}

/** Makes a smart folder, or replaces the one with this id. Resolves to the id. */
export const saveSmartFolder = ({id = newId(), name, match, rules}) =>
  transaction(['library'], async (tx) => {
    const cleaned = cleanName(name);
    if (
      rules.length === 0 ||
      !rules.every(({field, value}) => RULES[field].valid(value))
    ) {
      throw new LibraryError('rule-incomplete');
    }
    await tx.exec('INSERT OR REPLACE INTO smart_folder VALUES (?, ?, ?, ?)', [
      id,
      cleaned,
      match,
      JSON.stringify(rules),
    ]);
    return id;
  });

export const deleteSmartFolder = (id) =>
  transaction(['library'], (tx) =>
    tx.exec('DELETE FROM smart_folder WHERE id = ?', [id]),
  );
