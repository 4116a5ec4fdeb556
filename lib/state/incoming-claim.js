// Files that are dropped or pasted are always imported. A screen can claim them
// as well, to do something with the references that they become.

let claimant = null;

/**
 * `listener(imported, point)` gets the import's promise, and where in the window
 * a drop was made. Returns the call that gives up the claim.
 */
export function claimIncomingFiles(listener) {
  claimant = listener;
  return () => {
    if (claimant === listener) claimant = null;
  };
}

export const incomingClaimant = () => claimant;
