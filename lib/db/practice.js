import {query, transaction} from './connection';
import {newId} from './ids';
import {cleanName} from './names';
import {bySeq, filtersOf} from './view-filters';

/** A shorter session counts toward no goal and no streak. */
export const MIN_COUNTED_SEC = 60;
const JSON_COLUMNS = [
  'sourceScope',
  'plan',
  'presetPlan',
  'aids',
  'shownRefIds',
  'days',
];

const fromRow = (row) =>
  Object.fromEntries(
    Object.entries(row).map(([key, value]) => [
      key,
      JSON_COLUMNS.includes(key) ? JSON.parse(value) : value,
    ]),
  );

function toValue([key, value]) {
  if (JSON_COLUMNS.includes(key)) return JSON.stringify(value);
  return typeof value === 'boolean' ? Number(value) : value;
}

const put = (tx, table, record) =>
  tx.exec(
    `INSERT OR REPLACE INTO ${table} (${Object.keys(record).map((key) => `"${key}"`)})
    VALUES (${Object.keys(record).map(() => '?')})`,
    Object.entries(record).map(toValue),
  );

const write = (work) => transaction(['practice'], work);

async function selectDrawable(columns, scope) {
  const {sql, params} = bySeq(await filtersOf({scope}));
  // Without a hash there is no picture: a locked PDF, a video with no codec.
  return query(
    `SELECT ${columns} ${sql} AND NOT missing AND perceptualHash IS NOT NULL`,
    params,
  );
}

export const listDrawableIds = async (scope) =>
  (await selectDrawable('r.id', scope)).map(({id}) => id);

export const countDrawable = async (scope) =>
  (await selectDrawable('count(*) AS count', scope))[0].count;

/** Saves a session, again and again while it runs. */
export const savePracticeSession = (session) =>
  write((tx) => put(tx, 'practice_session', session));

/** Newest first, without the references that were shown. */
export async function listPracticeSessions() {
  const rows = await query(
    `SELECT id, type, startedAt, completed, totalSec,
      json_array_length(shownRefIds) AS poses
    FROM practice_session ORDER BY startedAt DESC`,
  );
  return rows.map(fromRow);
}

/** The local dates with a counted session, newest first, with their totals. */
export const listPracticeDays = () =>
  query(
    `SELECT localDate, count(*) AS sessions, sum(totalSec) AS seconds FROM practice_session
    WHERE totalSec >= ${MIN_COUNTED_SEC} GROUP BY localDate ORDER BY localDate DESC`,
  );

export const listGoals = () => query('SELECT * FROM goal');

/** There is one goal a metric. A target of 0 removes it. */
export const setGoal = (metric, target) =>
  write(async (tx) => {
    await tx.exec('DELETE FROM goal WHERE metric = ?', [metric]);
    if (target > 0) await put(tx, 'goal', {id: newId(), metric, target});
  });

export async function listRoutines() {
  const rows = await query('SELECT * FROM routine ORDER BY time, name');
  return rows.map((row) => ({
    ...fromRow(row),
    reminderOn: Boolean(row.reminderOn),
  }));
}

export const saveRoutine = ({id = newId(), name, ...routine}) =>
  transaction(['routines'], (tx) =>
    put(tx, 'routine', {id, name: cleanName(name), ...routine}),
  );

export const deleteRoutine = (id) =>
  transaction(['routines'], (tx) =>
    tx.exec('DELETE FROM routine WHERE id = ?', [id]),
  );
