import {useEffect, useMemo, useRef, useState} from 'react';
import {AppState} from 'react-native';

import {localDateOf} from '../../basics/digits';
import {newId, savePracticeSession} from '../../db';
import {saving} from '../../ui/failures';
import {createDeck} from './deck';
import {advance, skip, START, stepsOf} from './run';

const TICK_MS = 250;
const SAVE_EVERY_SEC = 5;

/** Runs a session over the references in `ids`, and keeps it saved as it goes. */
export function useSession(setup, ids) {
  const [startedAt] = useState(Date.now);
  const [id] = useState(newId);
  const stepAt = useMemo(() => stepsOf(setup.plan), [setup.plan]);
  const idAt = useMemo(() => createDeck(ids), [ids]);
  const [run, setRun] = useState(START);
  const [paused, setPaused] = useState(false);
  const [ended, setEnded] = useState(false);

  const step = stepAt(run.step);
  const over = ended || !step;
  const running = !paused && !over;
  const poses = (step ?? stepAt(run.step - 1)).pose + 1;
  const totalSec = Math.floor(run.totalMs / 1000);

  useEffect(() => {
    if (!running) return undefined;
    // Time comes from the clock: ticks run late, and stop in a hidden tab.
    let last = performance.now();
    const tick = () => {
      const elapsed = performance.now() - last;
      last += elapsed;
      setRun((old) => advance(old, stepAt, elapsed));
    };
    const timer = setInterval(tick, TICK_MS);
    const leaving = AppState.addEventListener(
      'change',
      (state) => state === 'background' && setPaused(true),
    );
    return () => {
      clearInterval(timer);
      leaving.remove();
      tick();
    };
  }, [running, stepAt]);

  const save = useRef(null);
  useEffect(() => {
    save.current = () =>
      totalSec > 0 &&
      saving(
        savePracticeSession({
          ...setup,
          id,
          startedAt,
          endedAt: Date.now(),
          localDate: localDateOf(new Date(startedAt)),
          shownRefIds: Array.from({length: poses}, (_, pose) => idAt(pose)),
          completed: !step || (ended && setup.type === 'free'),
          totalSec,
        }),
      );
  });
  const checkpoint = running ? Math.floor(totalSec / SAVE_EVERY_SEC) : totalSec;
  useEffect(() => {
    save.current();
  }, [checkpoint, poses, running, over]);
  useEffect(() => () => save.current(), []);

  return {
    step,
    over,
    paused,
    poses,
    totalSec,
    secondsLeft: step && Math.ceil((step.ms - run.stepMs) / 1000),
    referenceIds: [idAt(poses - 1), idAt(poses)],
    togglePause: () => setPaused(!paused),
    skip: () => setRun((old) => (stepAt(old.step) ? skip(old) : old)),
    end: () => setEnded(true),
  };
}
