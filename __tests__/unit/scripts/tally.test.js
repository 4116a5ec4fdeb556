import {runNode} from '../../../scripts/run';
import {Skip, createTally} from '../../../scripts/tally';

const reportOf = (counts) => ({
  numPassedTests: 0,
  numFailedTests: 0,
  numPendingTests: 0,
  numTodoTests: 0,
  numRuntimeErrorTestSuites: 0,
  ...counts,
});

function outcomeOf(steps) {
  const lines = [];
  const tally = createTally((line) => lines.push(line));
  steps(tally);
  const exitCode = tally.finish();
  return {exitCode, lastLine: lines.at(-1), output: lines.join('\n')};
}

test('sums Jest and the checks, and a skip is no failure', () => {
  const report = reportOf({numPassedTests: 5, numPendingTests: 2});
  expect(
    outcomeOf((tally) => {
      tally.addJestRun('Unit tests', {succeeded: true, report});
      tally.check('Lint', () => {});
      tally.check('Compiler', () => {
        throw new Skip('not on this machine');
      });
    }),
  ).toMatchObject({exitCode: 0, lastLine: '6 passed, 0 failed, 3 skipped'});
});

test('a program that fails shows its output and fails the run', () => {
  const script = 'console.error(6 * 7, "errors"); process.exit(3)';
  const outcome = outcomeOf((tally) =>
    tally.check('Bundle', () => runNode('-e', [script], {quiet: true})),
  );
  expect(outcome.output).toMatch(/exit code 3[^]*42 errors/);
  expect(outcome.lastLine).toBe('0 passed, 1 failed, 0 skipped');
  expect(outcome.exitCode).toBe(1);
});

test.each([
  ['failed tests', reportOf({numFailedTests: 2}), 2],
  ['a file that cannot load', reportOf({numRuntimeErrorTestSuites: 1}), 1],
  ['no tests at all', reportOf({}), 1],
  ['a crash', undefined, 1],
])('a Jest run with %s fails', (_, report, failed) => {
  expect(
    outcomeOf((tally) => tally.addJestRun('Jest', {succeeded: false, report})),
  ).toMatchObject({
    exitCode: 1,
    lastLine: `0 passed, ${failed} failed, 0 skipped`,
  });
});
