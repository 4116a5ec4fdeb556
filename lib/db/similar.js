import {query} from './connection';
import {hashHalves} from './reference-rows';
import {getReferences} from './references';
import {viewClauses} from './views';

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
  const {sql, params} = await viewClauses(view);
  const nearest = await query(
    `SELECT id, ${total('x')} AS distance FROM (
      SELECT id, seq, ${fours('high')} + ${fours('low')} AS x FROM (
        SELECT id, seq, ${pairs('high')} AS high, ${pairs('low')} AS low FROM (
          SELECT r.id, r.seq, ${xor('hashHigh')} AS high, ${xor('hashLow')} AS low
          ${sql} AND r.id != ? LIMIT -1
        ) LIMIT -1
      ) LIMIT -1
    ) WHERE distance <= ${MAX_DISTANCE}
    ORDER BY distance, seq DESC LIMIT ${MAX_RESULTS}`,
    [high, high, low, low, ...params, id],
  );
  return getReferences(nearest.map((row) => row.id));
}
