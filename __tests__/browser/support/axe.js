const {source} = require('axe-core');

// Runs in the page. Halfway through a fade, any text lacks contrast.
async function fadesEnded() {
  const opacities = () =>
    [...document.querySelectorAll('[style*="opacity"]')]
      .map(({style}) => style.opacity)
      .join();
  for (let last, still = 0; still < 6; last = opacities()) {
    await new Promise(requestAnimationFrame);
    still = opacities() === last ? still + 1 : 0;
  }
}

/** What axe finds serious or critical inside `selector`, a line each. */
async function seriousViolations(page, selector = 'body') {
  if (!(await page.evaluate(() => 'axe' in window)))
    await page.evaluate(source);
  await page.evaluate(fadesEnded);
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
