/**
 * Runs one job at a time. Jobs asked for meanwhile replace each other, so fast
 * typing or a long import never queues up reads that nobody will see.
 */
export function createLatestRunner() {
  let busy = false;
  let next = null;
  return async (job) => {
    next = job;
    if (busy) return;
    busy = true;
    while (next) {
      const current = next;
      next = null;
      await current();
    }
    busy = false;
  };
}
