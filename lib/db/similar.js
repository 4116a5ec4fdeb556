import {query} from './connection';
import {hashHalves} from './reference-rows';
import {getReferences} from './references';
import {bySeq, filtersOf} from './view-filters';

const MAX_DISTANCE = 12;
const MAX_RESULTS = 50;

// SQLite has neither XOR nor a bit count. The count sums pairs of bits, then
// fours, then bytes. Each LIMIT keeps a step from being pasted into the next.
const xor = (column) => `((${column} | ?) - (${column} & ?))`;
const pairs = (x) => `(${x} - ((${x} >> 1) & 0x55555555))`;
const fours = (x) => `((${x} & 0x33333333) + ((${x} >> 2) & 0x33333333))`;
const total = (x) =>
  `(((${x} & 0x0f0f0f0f) + ((${x} >> 4) & 0x0f0f0f0f)) % 255)`;

/** The references in a view that look like this one, nearest first. */
export async function listSimilar({id, perceptualHash}, view) {
  if (!perceptualHash) return [];
  const [high, low] = hashHalves(perceptualHash);
  const {sql, params} = bySeq(await filtersOf(view));
  const nearest = await query(
    `SELECT (SELECT id FROM reference WHERE seq = near.seq) AS id, ${total('x')} AS distance FROM (
      SELECT seq, ${fours('high')} + ${fours('low')} AS x FROM (
        SELECT seq, ${pairs('high')} AS high, ${pairs('low')} AS low FROM (
          SELECT r.seq, ${xor('hashHigh')} AS high, ${xor('hashLow')} AS low
          ${sql} AND hashHigh IS NOT NULL
          AND r.seq IS NOT (SELECT seq FROM reference WHERE id = ?) LIMIT -1
        ) LIMIT -1
      ) LIMIT -1
    ) near WHERE distance <= ${MAX_DISTANCE}
    ORDER BY distance, seq DESC LIMIT ${MAX_RESULTS}`,
    [high, high, low, low, ...params, id],
  );
  return getReferences(nearest.map((row) => row.id));
}
