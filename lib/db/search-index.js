import {createRecentCache} from '../basics/recent-cache';
import {IN_LIST} from './ids';
import {indexColumns} from './search-words';

const BATCH = 500;

// A note is saved at each key, and the text of its file can be a whole book.
const recall = createRecentCache(1);

function entryOf({seq, fileName, tags, note, extractedText}) {
  const own = indexColumns([fileName, tags, note].join(' '));
  if (!extractedText) return {seq, ...own};
  const read = recall(extractedText, () => indexColumns(extractedText));
  return {
    seq,
    words: `${own.words} ${read.words}`,
    variants: `${own.variants} ${read.variants}`,
  };
}

/** Rebuilds what these references are found by, in the change that altered it. */
export async function reindex(tx, ids) {
  for (let start = 0; start < ids.length; start += BATCH) {
    const rows = await tx.query(
      `SELECT r.seq, fileName, note, extractedText, (
        SELECT group_concat(tag.name, ' ') FROM reference_tag
        JOIN tag ON tag.id = tagId WHERE reference_tag.seq = r.seq
      ) AS tags
      FROM reference r JOIN index_entry USING (seq)
      WHERE r.id ${IN_LIST} ORDER BY r.seq`,
      [JSON.stringify(ids.slice(start, start + BATCH))],
    );
    await tx.exec(
      `INSERT OR REPLACE INTO search_index (rowid, words, variants)
      SELECT value ->> 'seq', value ->> 'words', value ->> 'variants'
      FROM json_each(?)`,
      [JSON.stringify(rows.map(entryOf))],
    );
  }
}

/** Lets these references be found by `text` too, without cutting their words again. */
export function indexAlso(tx, seqs, text) {
  const {words, variants} = indexColumns(text);
  return tx.exec(
    `UPDATE search_index SET words = words || ' ' || ?, variants = variants || ' ' || ?
    WHERE rowid ${IN_LIST}`,
    [words, variants, JSON.stringify(seqs)],
  );
}
