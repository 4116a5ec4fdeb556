// A view is what a grid shows: {scope: {kind, id}, text, colour, sort}.
import {colourCondition, colourOfBin} from './colours';
import {query} from './connection';
import {folderTree} from './folders';
import {IN_LIST} from './ids';
import {toReference} from './reference-rows';
import {matchQuery} from './search-words';
import {smartFolderCondition} from './smart-folders';

export const ALL = {kind: 'all'};

const IN_LIBRARY = "shelf = 'library'";
const SCOPES = {
  all: () => [IN_LIBRARY],
  favourites: () => [`${IN_LIBRARY} AND favourite = 1`],
  hidden: () => ['hidden = 1 AND trashedAt IS NULL'],
  trash: () => ['trashedAt IS NOT NULL'],
  tag: (id) => [
    `${IN_LIBRARY} AND r.seq IN (SELECT seq FROM reference_tag WHERE tagId = ?)`,
    id,
  ],
  listed: (ids) => [`${IN_LIBRARY} AND r.id ${IN_LIST}`, JSON.stringify(ids)],
  board: (id) => [
    `${IN_LIBRARY} AND r.id IN (SELECT refId FROM canvas_item WHERE boardId = ?)`,
    id,
  ],
  folder: (id) => [`${IN_LIBRARY} AND folderId IN (${folderTree})`, id],
  async smart(id) {
    const [condition, ...params] = await smartFolderCondition(id);
    return [`${IN_LIBRARY} AND (${condition})`, ...params];
  },
};

const SORTS = {
  newest: {keys: ['seq'], descending: true},
  oldest: {keys: ['seq']},
  name: {keys: ['sortName', 'seq']},
  nameReversed: {keys: ['sortName', 'seq'], descending: true},
  largest: {keys: ['bytes', 'seq'], descending: true},
  smallest: {keys: ['bytes', 'seq']},
};
export const SORT_NAMES = Object.keys(SORTS);

/** The FROM and WHERE clauses of a view, over `visible_reference r`. */
export async function viewClauses({scope = ALL, text = '', colour}) {
  const [inScope, ...params] = await SCOPES[scope.kind](scope.id);
  const condition = colour
    ? `${inScope} AND ${colourCondition(colour)}`
    : inScope;
  const match = matchQuery(text);
  if (!match) {
    return {
      sql: `FROM visible_reference r WHERE ${condition}`,
      params,
      seq: 'r.seq',
    };
  }
  return {
    sql: `FROM search_index CROSS JOIN visible_reference r ON r.seq = search_index.rowid
      WHERE search_index MATCH ? AND ${condition}`,
    params: [match, ...params],
    // Ordered by its own rowid, FTS5 stops at the end of the page.
    seq: 'search_index.rowid',
  };
}

async function selectSorted(columns, view, {after, limit = -1} = {}) {
  const {sql, params, seq} = await viewClauses(view);
  const {keys, descending} = SORTS[view.sort ?? 'newest'];
  const terms = keys.map((key) => (key === 'seq' ? seq : `r.${key}`));
  const beyond = `AND (${terms}) ${descending ? '<' : '>'} (${keys.map(() => '?')})`;
  return query(
    `SELECT ${columns} ${sql} ${after ? beyond : ''}
    ORDER BY ${terms.map((term) => (descending ? `${term} DESC` : term))} LIMIT ?`,
    [...params, ...(after ? keys.map((key) => after[key]) : []), limit],
  );
}

/** Up to `limit` references that follow the reference `after`. */
export const listReferences = async (view, page) =>
  (await selectSorted('r.*', view, page)).map(toReference);

export const listReferenceIds = async (view) =>
  (await selectSorted('r.id', view)).map(({id}) => id);

export async function countReferences(view) {
  const {sql, params} = await viewClauses(view);
  const [{count}] = await query(`SELECT count(*) AS count ${sql}`, params);
  return count;
}

const NAMED_SCOPES = {
  folder: 'visible_folder',
  tag: 'tag',
  smart: 'smart_folder',
  board: 'visible_board',
};

/** The name of a folder or tag scope, or null when there is no such thing. */
export async function getScopeName({kind, id}) {
  if (!NAMED_SCOPES[kind]) return null;
  const rows = await query(
    `SELECT name FROM ${NAMED_SCOPES[kind]} WHERE id = ?`,
    [id],
  );
  return rows[0]?.name ?? null;
}

const COLOURS_OFFERED = 18;

/** The colours that a view holds, the most common first. Each finds something. */
export async function listColours(view) {
  const {sql, params} = await viewClauses({...view, colour: null});
  const rows = await query(
    `SELECT bin FROM colour_share WHERE seq IN (SELECT r.seq ${sql})
    GROUP BY bin ORDER BY count(*) DESC, bin LIMIT ${COLOURS_OFFERED}`,
    params,
  );
  return rows.map(({bin}) => colourOfBin(bin));
}
