const UNITS = ['B', 'kB', 'MB', 'GB'];

/** In thousands, as Finder and the phones' own settings count. */
export function formatBytes(bytes) {
  let amount = bytes;
  let unit = 0;
  for (; amount >= 999.5 && unit < UNITS.length - 1; unit++) amount /= 1000;
  return `${Number(amount.toFixed(amount < 10 ? 1 : 0))} ${UNITS[unit]}`;
}
