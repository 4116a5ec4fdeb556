// A run is where a session has got to: {step, stepMs, totalMs}. A step is one
// phase of one pose. A free session has no plan, and steps without end.
export const START = {step: 0, stepMs: 0, totalMs: 0};

const PHASES = {look: 'lookSec', draw: 'durationSec', compare: 'compareSec'};

/** Returns `stepAt(n)`: `{pose, phase, ms}`, or undefined after the last. */
export function stepsOf(plan) {
  if (plan.length === 0) return (pose) => ({pose, phase: 'draw', ms: Infinity});
  const steps = plan
    .flatMap((round) => Array(round.count).fill(round))
    .flatMap((round, pose) =>
      Object.entries(PHASES)
        .filter(([, key]) => round[key])
        .map(([phase, key]) => ({pose, phase, ms: round[key] * 1000})),
    );
  return (step) => steps[step];
}

/** The run after `elapsedMs` more, however many steps that spans. */
export function advance(run, stepAt, elapsedMs) {
  let {step} = run;
  let stepMs = run.stepMs + elapsedMs;
  for (; stepAt(step) && stepMs >= stepAt(step).ms; step++)
    stepMs -= stepAt(step).ms;
  const overrun = stepAt(step) ? 0 : stepMs;
  return {
    step,
    stepMs: stepMs - overrun,
    totalMs: run.totalMs + elapsedMs - overrun,
  };
}

export const skip = (run) => ({...run, step: run.step + 1, stepMs: 0});
