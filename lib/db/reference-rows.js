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

/** The paths of a reference's original and of a model's side files. */
export const storedPathsOf = ({uri, sideFiles = []}) => [
  ...new Set([uri, ...sideFiles.map((side) => side.uri)]),
];

/** A 64-bit hex hash as two numbers, since the drivers carry only doubles. */
export const hashHalves = (hash) =>
  hash
    ? [parseInt(hash.slice(0, 8), 16), parseInt(hash.slice(8), 16)]
    : [null, null];
