// The first moments go to starting the engine, and say little about the rest.
const SETTLING_MS = 2000;

/** A rounded `{unit, amount}` for the time left, or null while it is unknown. */
export function timeLeft({done, total, elapsedMs}) {
  if (done === 0 || done === total || elapsedMs < SETTLING_MS) return null;
  const seconds = ((total - done) * elapsedMs) / done / 1000;
  return seconds > 55
    ? {unit: 'minutes', amount: Math.round(seconds / 60)}
    : {unit: 'seconds', amount: Math.ceil(seconds / 5) * 5};
}
