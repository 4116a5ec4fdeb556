// Runs in the page, and speaks to the app's own database worker.
async function runStatements(statements) {
  const worker = new Worker('/vendor/sqlite.worker.js', {type: 'module'});
  const call = (method, ...args) =>
    new Promise((resolve, reject) => {
      worker.onmessage = ({data: {result, error}}) =>
        error ? reject(new Error(error.message)) : resolve(result);
      worker.postMessage({method, args});
    });
  const run = (sql, ...params) => call('run', 'library.db', sql, params);
  await call('claim');
  await call('open', 'library.db');
  await run('PRAGMA locking_mode = EXCLUSIVE');
  const answers = [];
  for (const statement of statements) answers.push(await run(...statement));
  await call('release');
  worker.terminate();
  return answers;
}

/** Goes to an empty page of the app's origin, where its storage is in reach. */
async function leaveApp({page, origin}) {
  const body = '<link rel="icon" href="/icon.svg">';
  await page.route(`${origin}/blank`, (route) =>
    route.fulfill({contentType: 'text/html', body}),
  );
  await page.goto(`${origin}/blank`);
}

/** Leaves the app, runs each `[sql, ...params]` on its library, and gives the rows of each. */
async function runSql(app, statements) {
  await leaveApp(app);
  return app.page.evaluate(runStatements, statements);
}

module.exports = {leaveApp, runSql};
