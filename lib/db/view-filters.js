// A view is what a grid shows: {scope: {kind, id}, text, colour, sort}.
//
// Its filters are `{sql, params}`. Most are sets: they select seqs from a narrow
// index, so that a reference's row is read only once it is known to be wanted.
import {holdingColour, holdsColour} from './colours';
import {folderTree} from './folders';
import {IN_LIST} from './ids';
import {matchQuery} from './search-words';
import {smartFolderCondition} from './smart-folders';

export const ALL = {kind: 'all'};

const part = (sql, ...params) => ({sql, params});
const seqsWhere = (condition, ...params) =>
  part(`SELECT seq FROM reference WHERE ${condition}`, ...params);

/** Joins parts into one, with their parameters in order. */
export const joinParts = (parts, separator) => ({
  sql: parts.map(({sql}) => sql).join(separator),
  params: parts.flatMap(({params}) => params),
});

const IN_LIBRARY = part("shelf = 'library'");

// `where` is a condition on `visible_reference r`, in place of IN_LIBRARY.
const SCOPES = {
  all: () => ({}),
  favourites: () => ({set: seqsWhere('favourite = 1')}),
  hidden: () => ({
    set: seqsWhere('hidden = 1'),
    where: part('trashedAt IS NULL'),
  }),
  trash: () => ({
    set: seqsWhere('trashedAt IS NOT NULL'),
    where: part("shelf = 'trash'"),
  }),
  tag: (id) => ({
    set: part('SELECT seq FROM reference_tag WHERE tagId = ?', id),
  }),
  listed: (ids) => ({set: seqsWhere(`id ${IN_LIST}`, JSON.stringify(ids))}),
  board: (id) => ({
    set: seqsWhere(
      'id IN (SELECT refId FROM canvas_item WHERE boardId = ?)',
      id,
    ),
  }),
  folder: (id) => ({set: seqsWhere(`folderId IN (${folderTree})`, id)}),
  async smart(id) {
    const [condition, ...params] = await smartFolderCondition(id);
    return {where: part(`${IN_LIBRARY.sql} AND (${condition})`, ...params)};
  },
};

// Most pictures hold a grey, so asking of each beats listing them all first.
const colourSet = (colour) => ({
  ...part(holdingColour(colour)),
  has: (seq) => part(holdsColour(seq, colour)),
});

/** A view's `sets`, the set `found` by its text if it has any, and `where`. */
export async function filtersOf({scope = ALL, text = '', colour}) {
  const {set, where = IN_LIBRARY} = await SCOPES[scope.kind](scope.id);
  const match = matchQuery(text);
  return {
    sets: [set, colour && colourSet(colour)].filter(Boolean),
    found: match && part('SELECT rowid AS seq FROM search_index(?)', match),
    where,
  };
}

export const allSetsOf = ({sets, found}) => (found ? [found, ...sets] : sets);

const loopOver = (seq, {sql, params}) => part(`${seq} IN (${sql})`, ...params);
// The plus keeps SQLite from looping over this set.
const checkIn = (seq, set) => set.has?.(seq) ?? loopOver(`+${seq}`, set);

const fromWhere = (source, conditions) =>
  joinParts(
    [
      part(`FROM ${source.sql}`, ...source.params),
      joinParts(conditions, ' AND '),
    ],
    ' WHERE ',
  );

/** Clauses that go through the members of the first set, in the order of `seq`. */
export function bySeq({sets, found, where}) {
  if (found) {
    const source = `(${found.sql}) found CROSS JOIN visible_reference r ON r.seq = found.seq`;
    return {
      ...fromWhere(part(source, ...found.params), [
        ...sets.map((set) => checkIn('found.seq', set)),
        where,
      ]),
      // Ordered by its own rowid, FTS5 stops at the end of the page.
      seq: 'found.seq',
    };
  }
  return {
    ...fromWhere(part('visible_reference r'), [
      ...sets.map((set, at) => (at === 0 ? loopOver : checkIn)('r.seq', set)),
      where,
    ]),
    seq: 'r.seq',
  };
}

/** Clauses that leave SQLite to walk the index of the sort order. */
export const bySortIndex = (filters) => ({
  ...fromWhere(part('visible_reference r'), [
    ...allSetsOf(filters).map((set) => checkIn('r.seq', set)),
    filters.where,
  ]),
  seq: 'r.seq',
});

/** Clauses that give each `r.seq` of a view, reading no rows where they can. */
export function seqsOnly(filters) {
  if (filters.where !== IN_LIBRARY) return bySeq(filters);
  const [first = part('SELECT seq FROM reference'), ...others] =
    allSetsOf(filters);
  return fromWhere(part(`(${first.sql}) r`, ...first.params), [
    ...others.map((set) => checkIn('r.seq', set)),
    part('r.seq NOT IN outside_library'),
  ]);
}
