/**
 * Takes numbered values in any order, and hands them to `flush` in order: one
 * batch at a time, with a rest of `restAfter(batches so far)` milliseconds
 * between batches. `flush` must not reject.
 */
export function createOrderedBatches(flush, restAfter) {
  const waiting = new Map();
  let next = 0;
  let flushed = 0;
  let running = null;
  let closing = false;
  let endRest = () => {};

  const rest = () =>
    new Promise((resolve) => {
      const timer = setTimeout(resolve, restAfter(++flushed));
      endRest = () => {
        clearTimeout(timer);
        resolve();
      };
    });

  async function drain() {
    while (waiting.has(next)) {
      const batch = [];
      for (; waiting.has(next); next++) {
        batch.push(waiting.get(next));
        waiting.delete(next);
      }
      await flush(batch);
      if (!closing) await rest();
    }
    running = null;
  }

  return {
    put(index, value) {
      waiting.set(index, value);
      if (!running && waiting.has(next)) running = drain();
    },
    /** Flushes what is left without resting. */
    async close() {
      closing = true;
      endRest();
      await running;
    },
  };
}
