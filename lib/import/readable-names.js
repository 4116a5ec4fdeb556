import {localDateOf, twoDigits} from '../basics/digits';

/**
 * Names the sources that a gallery left unnamed after the moment of the pick,
 * such as "Gallery 2027-01-06 14.05 2". Intake adds the true extension.
 */
export function withReadableNames(sources, prefix, now = new Date()) {
  const time = [now.getHours(), now.getMinutes()];
  const stem = `${prefix} ${localDateOf(now)} ${time.map(twoDigits).join('.')}`;
  return sources.map((source, index) => {
    if (!source.unnamed) return source;
    return {
      ...source,
      name: sources.length > 1 ? `${stem} ${index + 1}` : stem,
    };
  });
}
