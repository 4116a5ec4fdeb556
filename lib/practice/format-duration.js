/** "45 s", "2 min" or "1 min 30 s". */
export function formatDuration(t, totalSec) {
  const minutes = Math.floor(totalSec / 60);
  const seconds = totalSec % 60;
  return [
    minutes > 0 && t('practice:minutes', {minutes}),
    (seconds > 0 || minutes === 0) && t('practice:seconds', {seconds}),
  ]
    .filter(Boolean)
    .join(' ');
}
