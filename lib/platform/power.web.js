// A computer with no battery reports that it is charging. Firefox and Safari
// do not say, and a page's policy may forbid the question.
const getBattery = async () => navigator.getBattery?.().catch(() => null);

export const isPowered = async () => (await getBattery())?.charging ?? true;

export async function onPowerChange(listener) {
  (await getBattery())?.addEventListener('chargingchange', listener);
}
