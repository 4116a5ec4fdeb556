import {MediaError} from '../../../lib/media/media-error';
import {createScheduler} from '../../../lib/media/scheduler';

const settle = () => jest.advanceTimersByTimeAsync(0);
const crash = () => new MediaError('unreadable', {crashed: true});

/** Two background lanes and the reserved one, whose jobs a test finishes. */
function setUp() {
  const started = [];
  const lanes = [0, 1, 2].map((lane) => ({
    restart: jest.fn(),
    call: (name, args, options) =>
      new Promise((resolve, reject) => {
        started.push({name, lane, resolve, reject, ...options});
      }),
  }));
  const schedule = createScheduler(lanes, 5);
  return {
    lanes,
    started,
    log: () => started.map(({name, lane}) => `${name}@${lane}`),
    run: (name, options) => schedule(name, {}, options).catch(({code}) => code),
  };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('background jobs run in order and leave one lane free', async () => {
  const {run, started, log} = setUp();
  const [first] = ['a', 'b', 'c', 'd'].map((name) => run(name));
  expect(log()).toEqual(['a@0', 'b@1']);
  started[0].resolve('done');
  await settle();
  expect(await first).toBe('done');
  expect(log()).toEqual(['a@0', 'b@1', 'c@0']);
});

test('urgent jobs start at once, or go ahead of the queue', async () => {
  const {run, started, log} = setUp();
  ['a', 'b', 'c'].forEach((name) => run(name));
  ['x', 'y'].forEach((name) => run(name, {urgent: true}));
  started[1].resolve();
  await settle();
  expect(log()).toEqual(['a@0', 'b@1', 'x@2', 'y@1']);
});

test('pinned jobs wait for their one lane', async () => {
  const {run, started, log} = setUp();
  ['a', 'b'].forEach((name) => run(name, {pinned: true, urgent: true}));
  expect(log()).toEqual(['a@2']);
  started[0].resolve();
  await settle();
  expect(log()).toEqual(['a@2', 'b@2']);
});

test('a cancel is answered at once, and a waiting job never starts', async () => {
  const {run, started, log} = setUp();
  const controller = new AbortController();
  const {signal} = controller;
  const jobs = ['a', 'b', 'c'].map((name) => run(name, {signal}));
  run('d');
  controller.abort();
  jobs.push(run('late', {signal, urgent: true}));
  expect(await Promise.all(jobs)).toEqual(Array(4).fill('cancelled'));
  await settle();
  expect(log()).toEqual(['a@0', 'b@1']);
  started[0].reject(new MediaError('cancelled'));
  await settle();
  expect(log()).toEqual(['a@0', 'b@1', 'd@0']);
});

test('a silent job times out, and its lane is replaced', async () => {
  const {run, lanes, started, log} = setUp();
  const [hung] = ['hung', 'slow', 'next'].map((name) => run(name));
  await jest.advanceTimersByTimeAsync(4000);
  started[1].onWorking();
  await jest.advanceTimersByTimeAsync(4000);
  expect(await hung).toBe('timeout');
  expect(lanes[0].restart).toHaveBeenCalledTimes(1);
  expect(lanes[1].restart).not.toHaveBeenCalled();
  expect(log()).toEqual(['hung@0', 'slow@1', 'next@0']);
});

test('a job is tried again after one crash, but not after two', async () => {
  const {run, started, log} = setUp();
  const job = run('a');
  started[0].reject(crash());
  await settle();
  started[1].reject(crash());
  await settle();
  expect(await job).toBe('unreadable');
  expect(log()).toEqual(['a@0', 'a@0']);
  expect(jest.getTimerCount()).toBe(0);
});
