export const GIVEN_COLUMNS = [
  'id',
  'kind',
  'storage',
  'uri',
  'contentHash',
  'perceptualHash',
  'fileName',
  'format',
  'width',
  'height',
  'durationMs',
  'pageCount',
  'bytes',
  'sourceUrl',
  'sourceFrame',
];

const OTHER_COLUMNS =
  `seq hashHigh hashLow sortName addedAt favourite hidden missing
  trashedAt folderId parentId palette editRecipe details note shelf`.split(
    /\s+/,
  );

/** A row of visible_reference as a JSON object, in SQL. */
export const ROW_AS_JSON = `json_object(${[...GIVEN_COLUMNS, ...OTHER_COLUMNS].map((column) => `'${column}', ${column}`)})`;

/** What only some kinds of file have (hasAlpha, codec) goes into `details`. */
export const splitFacts = (facts) => ({
  columns: Object.fromEntries(
    GIVEN_COLUMNS.map((column) => [column, facts[column] ?? null]),
  ),
  details: Object.fromEntries(
    Object.entries(facts).filter(([key]) => !GIVEN_COLUMNS.includes(key)),
  ),
});

/** A row of the reference table as the app uses it. */
export function toReference({details, ...row}) {
  return {
    ...JSON.parse(details),
    ...row,
    favourite: Boolean(row.favourite),
    hidden: Boolean(row.hidden),
    missing: Boolean(row.missing),
    palette: JSON.parse(row.palette),
    editRecipe: JSON.parse(row.editRecipe),
  };
}

/** The files that the library holds for a reference. A link has none. */
export const storedPathsOf = ({storage, uri, sideFiles = []}) =>
  storage === 'linked'
    ? []
    : [...new Set([uri, ...sideFiles.map((side) => side.uri)])];

/** A 64-bit hex hash as two numbers, since the drivers carry only doubles. */
export const hashHalves = (hash) =>
  hash
    ? [parseInt(hash.slice(0, 8), 16), parseInt(hash.slice(8), 16)]
    : [null, null];
