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
