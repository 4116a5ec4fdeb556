import {fileNameIn} from '../intake';

/** Says why a file was skipped, naming the limit when it was over one. */
export function explainSkip(t, {code, details}) {
  if (code === 'side-file-missing') {
    return t('cause.side-file-missing', {name: fileNameIn(details.name)});
  }
  if (code !== 'too-large') return t([`cause.${code}`, 'cause.unreadable']);
  const {limit, max} = details;
  if (limit === 'megapixels') return t('limit.megapixels', {max});
  return max >= 1e9
    ? t('limit.gigabytes', {max: max / 1e9})
    : t('limit.megabytes', {max: max / 1e6});
}
