// Relinking sees every linked reference: hidden, locked or in Trash too.
// Nothing that is read here may be put on screen.
import {query, transaction} from './connection';
import {IN_LIST} from './ids';
import {sortName} from './names';
import {hashHalves, splitFacts} from './reference-rows';
import {reindex} from './search-index';

const PAGE = 500;

/** What is known of each linked file. In pages, so that screens get their turn. */
export async function listAllLinksForRelinking() {
  const links = [];
  for (let full = true; full;) {
    const rows = await query(
      `SELECT seq, id, uri, fileName, bytes, contentHash, missing,
        seq IN concealed_reference AS concealed,
        details ->> 'modified' AS modified, details ->> 'sideFiles' AS sideFiles
      FROM reference WHERE storage = 'linked' AND seq > ? ORDER BY seq LIMIT ?`,
      [links.at(-1)?.seq ?? 0, PAGE],
    );
    rows.forEach((row) =>
      links.push({...row, sideFiles: JSON.parse(row.sideFiles) ?? []}),
    );
    full = rows.length === PAGE;
  }
  return links;
}

export const setLinksMissing = (ids, missing) =>
  transaction(['library'], (tx) =>
    tx.exec(
      `UPDATE reference SET missing = ? WHERE storage = 'linked' AND id ${IN_LIST}`,
      [Number(missing), JSON.stringify(ids)],
    ),
  );

/** Points each `{id, uri, fileName, modified}` at the same bytes in a new spot. */
export const moveLinks = (moves) =>
  transaction(['library'], async (tx) => {
    for (const {id, uri, fileName, modified} of moves) {
      await tx.exec(
        `UPDATE reference SET uri = ?, fileName = ?, sortName = ?, missing = 0,
          details = json_set(details, '$.modified', ?)
        WHERE storage = 'linked' AND id = ?`,
        [uri, fileName, sortName(fileName), modified, id],
      );
    }
    await reindex(
      tx,
      moves.map(({id}) => id),
    );
  });

/** Gives a link the facts of other bytes. What the user added to it stays. */
export const replaceLinkedFile = (id, {palette, colorBins, ...facts}) =>
  transaction(['library'], async (tx) => {
    const {columns, details} = splitFacts(facts);
    const {sourceUrl, sourceFrame, ...ofFile} = columns;
    const [hashHigh, hashLow] = hashHalves(facts.perceptualHash);
    const values = {
      ...ofFile,
      id,
      hashHigh,
      hashLow,
      sortName: sortName(facts.fileName),
      palette: JSON.stringify(palette ?? []),
      details: JSON.stringify(details),
      missing: 0,
    };
    await tx.exec(
      `UPDATE index_entry SET colorBins = ?, extractedText = NULL, readAttempts = 0
      WHERE seq = (SELECT seq FROM reference WHERE id = ? AND contentHash != ?)`,
      [JSON.stringify(colorBins ?? []), id, facts.contentHash],
    );
    await tx.exec(
      `UPDATE reference SET editRecipe = iif(kind = ?, editRecipe, NULL),
        ${Object.keys(values).map((column) => `${column} = ?`)}
      WHERE storage = 'linked' AND id = ?`,
      [facts.kind, ...Object.values(values), id],
    );
    await reindex(tx, [id]);
  });

/** The uris of the visible links among `ids`. */
export const listLinkUris = async (ids) =>
  (
    await query(
      `SELECT uri FROM visible_reference WHERE storage = 'linked' AND id ${IN_LIST}`,
      [JSON.stringify(ids)],
    )
  ).map(({uri}) => uri);
