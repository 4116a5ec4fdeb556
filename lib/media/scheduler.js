import {MediaError, toMediaError} from './media-error';

const TIMEOUT_SECONDS = 60;

// Counts ticks rather than elapsed time, so that a suspended app or a sleeping
// laptop does not wake up to a timeout.
function startWatchdog(seconds, onTimeout) {
  let silence = 0;
  const timer = setInterval(() => {
    silence += 1;
    if (silence === seconds) {
      onTimeout();
    }
  }, 1000);
  return {
    feed() {
      silence = 0;
    },
    stop: () => clearInterval(timer),
  };
}

/**
 * Runs jobs on `lanes`, one job a lane at a time. A lane has `call` (as a
 * channel has) and `restart`. The last lane is kept free of background work,
 * and takes all `pinned` jobs, which share a decoded picture between them.
 */
export function createScheduler(lanes, timeoutSeconds = TIMEOUT_SECONDS) {
  const urgentJobs = new Set();
  const backgroundJobs = new Set();
  const busy = new Set();
  const reserved = lanes[lanes.length - 1];
  const queueOf = (job) => (job.urgent ? urgentJobs : backgroundJobs);

  function nextJob(lane) {
    const fits = ({urgent, pinned}) =>
      lane === reserved ? urgent || pinned : !pinned;
    for (const queue of [urgentJobs, backgroundJobs]) {
      for (const job of queue) {
        if (fits(job)) {
          return job;
        }
      }
    }
    return null;
  }

  function attempt(lane, {method, args, signal, onProgress}) {
    let watchdog;
    return new Promise((resolve, reject) => {
      watchdog = startWatchdog(timeoutSeconds, () => {
        reject(new MediaError('timeout', {seconds: timeoutSeconds}));
        lane.restart();
      });
      const onWorking = (progress) => {
        watchdog.feed();
        if (progress !== undefined) onProgress?.(progress);
      };
      lane.call(method, args, {signal, onWorking}).then(resolve, reject);
    }).finally(() => watchdog.stop());
  }

  // A crash may be another job's doing, or the system's: try once more.
  const perform = (lane, job) =>
    attempt(lane, job).catch((error) =>
      error.details?.crashed ? attempt(lane, job) : Promise.reject(error),
    );

  function dispatch() {
    lanes.forEach((lane) => {
      const job = !busy.has(lane) && nextJob(lane);
      if (job) {
        queueOf(job).delete(job);
        busy.add(lane);
        perform(lane, job)
          .then(job.resolve, (error) => job.reject(toMediaError(error)))
          .then(() => {
            busy.delete(lane);
            dispatch();
          });
      }
    });
  }

  return function schedule(method, args, options = {}) {
    const {signal, awaitStop} = options;
    let cancel;
    return new Promise((resolve, reject) => {
      const job = {...options, method, args, resolve, reject};
      // A lane stays busy until its engine stops. The caller hears at once,
      // unless it has to `awaitStop` to clean up after the job.
      cancel = () => {
        const waiting = queueOf(job).delete(job);
        if (waiting || !awaitStop) reject(new MediaError('cancelled'));
      };
      if (signal?.aborted) {
        reject(new MediaError('cancelled'));
        return;
      }
      signal?.addEventListener('abort', cancel);
      queueOf(job).add(job);
      dispatch();
    }).finally(() => signal?.removeEventListener('abort', cancel));
  };
}
