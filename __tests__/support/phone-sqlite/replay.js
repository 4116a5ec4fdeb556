import {spawnSync} from 'node:child_process';

// These may answer differently from run to run, so they need only be accepted.
const UNREPEATABLE = /^\s*EXPLAIN\b|\brandom(blob)?\(|sqlite_version/i;

const field = (tag, text = '') => `${tag}${Buffer.byteLength(text)}:${text}`;

function parameter(value) {
  if (value === null || value === undefined) return field('n');
  if (typeof value === 'string') return field('t', value);
  const number = Number(value);
  return field(Number.isSafeInteger(number) ? 'i' : 'd', String(number));
}

const encode = ({opensDatabase, sql, params = []}) =>
  opensDatabase
    ? field('o')
    : [field('s', sql), ...params.map(parameter), field('x')].join('');

/** The phone's answer to each statement of a log: rows, or `{error}`. */
export function replay(log) {
  const {stdout, status, error, signal} = spawnSync(process.env.PHONE_SQLITE, {
    input: log.map(encode).join(''),
    encoding: 'utf8',
    maxBuffer: Infinity,
  });
  if (status !== 0) {
    throw error ?? new Error(`The phone's SQLite ended: ${signal ?? status}`);
  }
  return stdout
    .split('\n')
    .slice(0, -1)
    .map((line) => JSON.parse(line));
}

// The wording of an error differs between versions.
const agree = (sql, browser, phone) =>
  browser.error || phone.error || UNREPEATABLE.test(sql)
    ? Boolean(browser.error) === Boolean(phone.error)
    : JSON.stringify(browser) === JSON.stringify(phone);

/** The first statement that the phone answers differently, or null. */
export function firstDifference(log) {
  const answers = replay(log);
  const [difference = null] = log
    .filter(({sql}) => sql)
    .map(({sql, params, answer}, index) => ({
      sql,
      params,
      browser: answer,
      phone: answers[index],
    }))
    .filter(({sql, browser, phone}) => !agree(sql, browser, phone));
  return difference;
}
