/** Thrown by a check that this machine cannot run. */
class Skip extends Error {}

/** Counts Jest's tests and the other checks together. */
function createTally(log = console.log) {
  const counts = {passed: 0, failed: 0, skipped: 0};
  const failures = [];

  function fail(name, count) {
    counts.failed += count;
    failures.push(name);
  }

  return {
    /** Runs one check, and returns whether it passed. */
    check(name, action) {
      try {
        action();
        counts.passed += 1;
        log(`PASS ${name}`);
        return true;
      } catch (error) {
        if (error instanceof Skip) {
          counts.skipped += 1;
          log(`SKIP ${name}: ${error.message}`);
        } else {
          fail(name, 1);
          log(`FAIL ${name}\n${error.message}`);
        }
        return false;
      }
    },

    /** Adds a `jest --json` report, which is absent when Jest crashed. */
    addJestRun(name, {succeeded, report}) {
      let failed = 0;
      if (report) {
        counts.passed += report.numPassedTests;
        counts.skipped += report.numPendingTests + report.numTodoTests;
        failed = report.numFailedTests + report.numRuntimeErrorTestSuites;
      }
      if (failed > 0 || !succeeded || !report) {
        fail(name, Math.max(failed, 1));
      }
    },

    /** Prints the closing lines, and returns the exit code. */
    finish() {
      log(failures.length > 0 ? `\nFailed: ${failures.join('; ')}` : '');
      log(
        `${counts.passed} passed, ${counts.failed} failed, ${counts.skipped} skipped`,
      );
      return counts.failed > 0 ? 1 : 0;
    },
  };
}

module.exports = {Skip, createTally};
