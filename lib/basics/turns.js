/**
 * Returns `inTurn(job)`, which starts a job when the one before it has settled,
 * and settles as its own job does.
 */
export function createTurns() {
  let last = Promise.resolve();
  return (job) => {
    const result = last.then(job);
    last = result.catch(() => {});
    return result;
  };
}
