import {createChannel} from './channel';
import {createFrameLane} from './frame-lane.web';

const MOST_CORES = 4;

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
    const channel = createChannel((message) => {
      const content = message.args?.content;
      worker.postMessage(message, content ? [content] : []);
    });
    worker.onmessage = ({data}) => channel.receive(data);
    worker.onerror = restart;
    return {worker, channel};
  }

  return {
    restart,
    warmUp() {
      running ??= start();
    },
    async call(method, {content, ...args}, options) {
      running ??= start();
      // A file's bytes are handed over once. A second try reads the file.
      const given = content?.byteLength > 0 ? {...args, content} : args;
      return running.channel.call(method, given, options);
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
    warmUp: workerLane.warmUp,
    call(method, {content, ...args}, options) {
      current = workerLane;
      return workerLane
        .call(method, {...args, content}, options)
        .catch((error) => {
          if (error.code !== 'needs-dom') throw error;
          current = frameLane;
          return frameLane.call(method, args, options);
        });
    },
  };
}

// One more than the cores, since a job also waits for its files.
const backgroundLanes = Math.min(navigator.hardwareConcurrency, MOST_CORES) + 1;

export const lanes = Array.from({length: backgroundLanes + 1}, createLane);
