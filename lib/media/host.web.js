import {createChannel} from './channel';
import {createFrameLane} from './frame-lane.web';

const MAX_BACKGROUND_WORKERS = 4;

export const mediaPageUrl = async (name) => `/media/${name}`;

/** A Worker that starts with its first job, and again after it was stopped. */
function createWorkerLane() {
  let running = null;

  function restart() {
    running?.worker.terminate();
    running?.channel.close();
    running = null;
  }

  function start() {
    const worker = new Worker('/media/engine.worker.js');
    const channel = createChannel((message) => worker.postMessage(message));
    worker.onmessage = ({data}) => channel.receive(data);
    worker.onerror = restart;
    return {worker, channel};
  }

  return {
    restart,
    async call(...request) {
      running ??= start();
      return running.channel.call(...request);
    },
  };
}

const frameLane = createFrameLane('/media/engine-frame.html');

/** A Worker's lane, which hands the jobs that need a DOM to the one frame. */
function createLane() {
  const workerLane = createWorkerLane();
  let current = workerLane;
  return {
    restart: () => current.restart(),
    call(...request) {
      current = workerLane;
      return workerLane.call(...request).catch((error) => {
        if (error.code !== 'needs-dom') throw error;
        current = frameLane;
        return frameLane.call(...request);
      });
    },
  };
}

// The page is also rendered at build time, where there is no navigator.
const cores =
  typeof navigator === 'undefined' ? 1 : navigator.hardwareConcurrency;

export const lanes = Array.from(
  {length: Math.min(cores, MAX_BACKGROUND_WORKERS) + 1},
  createLane,
);
