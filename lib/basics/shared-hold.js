/**
 * Lets several callers hold one thing. `take` runs for the first of them, and the
 * call that it returns once the last has let go. Returns `hold`, which is used as
 * `take` would be.
 */
export function shareHold(take) {
  let holders = 0;
  let letGo;
  return (...args) => {
    if (holders++ === 0) letGo = take(...args);
    return () => {
      if (--holders === 0) letGo();
    };
  };
}
