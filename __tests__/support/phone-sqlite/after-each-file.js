// Whatever SQL a test file ran, on the browser's SQLite, is run again on the
// phone's. The stand-in for react-native-quick-sqlite keeps the log.
import {firstDifference} from './replay';

global.sqlLog = [];

afterAll(() => {
  if (!process.env.PHONE_SQLITE || global.sqlLog.length === 0) return;
  const difference = firstDifference(global.sqlLog);
  if (!difference) return;
  const {sql, ...values} = difference;
  const lines = Object.entries(values).map(
    ([name, value]) => `${name}: ${JSON.stringify(value)?.slice(0, 2000)}`,
  );
  throw new Error(
    ["The phone's SQLite answers this differently:", sql, ...lines].join('\n'),
  );
});
