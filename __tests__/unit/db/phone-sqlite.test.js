import {disk} from 'react-native-quick-sqlite';

import {query} from '../../../lib/db/connection';
import {openEmptyLibrary} from '../../support/library';
import {firstDifference, replay} from '../../support/phone-sqlite/replay';

const whereCompiled = process.env.PHONE_SQLITE ? describe : describe.skip;

whereCompiled("the phone's own SQLite", () => {
  beforeEach(openEmptyLibrary);
  // These tests differ on purpose.
  afterEach(() => {
    disk.wipe();
    global.sqlLog.length = 0;
  });

  test('is the version that the manual names', () => {
    const sql = 'SELECT sqlite_version() AS version';
    expect(replay([{opensDatabase: true}, {sql}])).toEqual([
      [{version: '3.39.4'}],
    ]);
  });

  test('takes the schema, and every kind of value', async () => {
    const values = ['手 "é"\n\\', 2 ** 40, 0.1, null, true];
    await query('SELECT ? AS a, ? AS b, ? AS c, ? AS d, ? AS e', values);
    expect(firstDifference(global.sqlLog)).toBeNull();
  });

  test('is heard when it rejects a statement', async () => {
    await query("SELECT concat('a', 'b')");
    expect(firstDifference(global.sqlLog).phone).toEqual({
      error: 'no such function: concat',
    });
  });

  test('is heard when it gives another answer', async () => {
    await query('SELECT json_valid(NULL) AS valid');
    expect(firstDifference(global.sqlLog)).toMatchObject({
      browser: [{valid: null}],
      phone: [{valid: 0}],
    });
  });
});
