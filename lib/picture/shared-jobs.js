/**
 * Makes `run(key, work, signal)`. Callers with the same key share one
 * `work(signal)`, which is stopped when the last of them has given up. So paging
 * quickly leaves no queue of pictures that nobody will see.
 */
export function createSharedJobs() {
  const jobs = new Map();
  const forget = (key, job) => jobs.get(key) === job && jobs.delete(key);

  function start(key, work) {
    const job = {callers: 0, stop: new AbortController()};
    job.result = work(job.stop.signal).finally(() => forget(key, job));
    jobs.set(key, job);
    return job;
  }

  return (key, work, signal) => {
    const job = jobs.get(key) ?? start(key, work);
    const giveUp = () => {
      job.callers -= 1;
      if (job.callers > 0) return;
      forget(key, job);
      job.stop.abort();
    };
    job.callers += 1;
    if (signal?.aborted) giveUp();
    else signal?.addEventListener('abort', giveUp);
    return job.result.finally(() =>
      signal?.removeEventListener('abort', giveUp),
    );
  };
}
