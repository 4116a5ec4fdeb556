// Which files still have to be read for search. See docs/indexing.md.
import {query, transaction} from './connection';
import {reindex} from './search-index';

const MAX_ATTEMPTS = 3;
const PAGE = 50;
const UNREAD = `extractedText IS NULL AND kind IN ('image', 'pdf') AND NOT missing`;
// A link may be pointed at other bytes while the old ones are being read.
const SAME_FILE =
  'seq = (SELECT seq FROM reference WHERE id = ? AND contentHash = ?)';

/**
 * A page of the files that follow `last`, newest first. Indexing sees hidden,
 * locked and trashed references too, so none of this may be put on screen.
 */
export const listAllUnreadForIndexing = (last) =>
  query(
    `SELECT seq, id, uri, storage, format, contentHash
    FROM index_entry CROSS JOIN reference USING (seq)
    WHERE ${UNREAD} AND readAttempts < ? AND seq < ?
    ORDER BY seq DESC LIMIT ?`,
    [MAX_ATTEMPTS, last?.seq ?? Number.MAX_SAFE_INTEGER, PAGE],
  );

/** The visible files that are `waiting` or have `failed`, up to `limit` in all. */
export async function countUnreadFiles(limit = -1) {
  const [counts] = await query(
    `SELECT count(*) FILTER (WHERE readAttempts < ?1) AS waiting,
      count(*) FILTER (WHERE readAttempts >= ?1) AS failed
    FROM (
      SELECT readAttempts
      FROM index_entry CROSS JOIN visible_reference USING (seq)
      WHERE ${UNREAD} AND shelf != 'trash' ORDER BY seq DESC LIMIT ?2
    )`,
    [MAX_ATTEMPTS, limit],
  );
  return counts;
}

export const addReadAttempts = ({id, contentHash}, attempts) =>
  transaction([], (tx) =>
    tx.exec(
      `UPDATE index_entry SET readAttempts = readAttempts + ? WHERE ${SAME_FILE}`,
      [attempts, id, contentHash],
    ),
  );

/** Only searches follow the topic 'text', so the rest of the screen stays still. */
export const saveExtractedText = ({id, contentHash}, text) =>
  transaction(text ? ['text'] : [], async (tx) => {
    await tx.exec(
      `UPDATE index_entry SET extractedText = ? WHERE ${SAME_FILE}`,
      [text, id, contentHash],
    );
    if (text) await reindex(tx, [id]);
  });

/** Has the counts read again. The indexer says when, since counting has a cost. */
export const announceIndexProgress = () => transaction(['index'], () => {});

export const retryFailedReads = () =>
  transaction(['library'], (tx) =>
    tx.exec(
      `UPDATE index_entry SET readAttempts = 0
      WHERE extractedText IS NULL AND readAttempts >= ?`,
      [MAX_ATTEMPTS],
    ),
  );
