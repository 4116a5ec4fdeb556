import {colourOfBin} from './colours';
import {query} from './connection';
import {ROW_AS_JSON, toReference} from './reference-rows';
import {
  allSetsOf,
  bySeq,
  bySortIndex,
  filtersOf,
  joinParts,
  seqsOnly,
} from './view-filters';

const SORTS = {
  newest: {keys: ['seq'], descending: true},
  oldest: {keys: ['seq']},
  name: {keys: ['sortName', 'seq']},
  nameReversed: {keys: ['sortName', 'seq'], descending: true},
  largest: {keys: ['bytes', 'seq'], descending: true},
  smallest: {keys: ['bytes', 'seq']},
};
export const SORT_NAMES = Object.keys(SORTS);

// Up to this many references are quicker to fetch and sort than to find along
// the index of a sort order.
const FEW = 500;

async function keepsMany(filters) {
  const sets = allSetsOf(filters);
  if (sets.length === 0) return true;
  const {sql, params} = joinParts(
    sets.map((set) => ({
      ...set,
      sql: `EXISTS (SELECT 1 FROM (${set.sql}) LIMIT 1 OFFSET ${FEW})`,
    })),
    ' AND ',
  );
  const [{many}] = await query(`SELECT ${sql} AS many`, params);
  return Boolean(many);
}

const ROWS = {columns: 'r.*', item: ROW_AS_JSON};
const IDS = {columns: 'r.id', item: 'id'};

// The rows come as one JSON text, which either driver hands over far faster.
async function selectSorted({columns, item}, view, {after, limit = -1} = {}) {
  const filters = await filtersOf(view);
  const {keys, descending} = SORTS[view.sort ?? 'newest'];
  const mayWalk = keys[0] !== 'seq' || allSetsOf(filters)[0]?.has;
  const walks = mayWalk && (await keepsMany(filters));
  const {sql, params, seq} = walks ? bySortIndex(filters) : bySeq(filters);
  const terms = keys.map((key) => (key === 'seq' ? seq : `r.${key}`));
  const beyond = `AND (${terms}) ${descending ? '<' : '>'} (${keys.map(() => '?')})`;
  const [{list}] = await query(
    `SELECT json_group_array(${item}) AS list FROM (
      SELECT ${columns} ${sql} ${after ? beyond : ''}
      ORDER BY ${terms.map((term) => (descending ? `${term} DESC` : term))} LIMIT ?
    )`,
    [...params, ...(after ? keys.map((key) => after[key]) : []), limit],
  );
  return JSON.parse(list);
}

/** Up to `limit` references that follow the reference `after`. */
export const listReferences = async (view, page) =>
  (await selectSorted(ROWS, view, page)).map(toReference);

export const listReferenceIds = (view) => selectSorted(IDS, view);

export async function countReferences(view) {
  const {sql, params} = seqsOnly(await filtersOf(view));
  const [{count}] = await query(`SELECT count(*) AS count ${sql}`, params);
  return count;
}

const NAMED_SCOPES = {
  folder: 'visible_folder',
  tag: 'visible_tag',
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
const COLOUR_SAMPLE = 2000;

/**
 * The colours that a view holds, the most common first. Each finds something.
 * A large view is judged by its newest references, if they hold enough colours.
 */
export async function listColours(view) {
  const {sql, params, seq} = bySeq(await filtersOf({...view, colour: null}));
  const commonestIn = (limit) =>
    query(
      `SELECT bin FROM colour_share
      WHERE seq IN (SELECT r.seq ${sql} ORDER BY ${seq} DESC LIMIT ?)
      GROUP BY bin ORDER BY count(*) DESC, bin LIMIT ${COLOURS_OFFERED}`,
      [...params, limit],
    );
  const sampled = await commonestIn(COLOUR_SAMPLE);
  const rows =
    sampled.length < COLOURS_OFFERED ? await commonestIn(-1) : sampled;
  return rows.map(({bin}) => colourOfBin(bin));
}
