// The browser's history holds one entry for each open layer.
let wanted = 0;
let onBack;
let rewinding = false;

const current = () => window.history.state?.layers ?? 0;

function settle() {
  if (rewinding) return;
  while (current() < wanted)
    window.history.pushState({layers: current() + 1}, '');
  if (current() > wanted) {
    rewinding = true;
    window.history.go(wanted - current());
  }
}

window.addEventListener('popstate', () => {
  const byUser = !rewinding && current() < wanted;
  rewinding = false;
  if (byUser) onBack();
  // Later, so that the layer has closed and its entry is not put back.
  setTimeout(settle, 100);
});

/** Sends the system's Back to `goBack` while `depth` layers are open. */
export function claimBack(depth, goBack) {
  wanted = depth;
  onBack = goBack;
  queueMicrotask(settle);
}
