const {source} = require('axe-core');

/** What axe finds serious or critical inside `selector`, a line each. */
async function seriousViolations(page, selector = 'body') {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(source);
  const {violations} = await page.evaluate(
    (within) => window.axe.run(within, {resultTypes: ['violations']}),
    selector,
  );
  return violations
    .filter(({impact}) => ['serious', 'critical'].includes(impact))
    .flatMap(({id, nodes}) =>
      nodes.map(({html}) => `axe ${id}: ${html.slice(0, 200)}`),
    );
}

module.exports = {seriousViolations};
