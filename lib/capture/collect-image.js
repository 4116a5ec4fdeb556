import {importFiles} from '../intake';
import {MAX_BYTES} from '../media';
import {download, saveInline} from '../platform/download';
import {fileNameOf, inlineDataOf} from './addresses';

async function sourceOf(url, pageUrl) {
  const inline = inlineDataOf(url);
  const sourceUrl = inline ? pageUrl : url;
  const name = fileNameOf(sourceUrl);
  const file = await (inline
    ? saveInline(inline)
    : download(url, {pageUrl, maxBytes: MAX_BYTES.image}));
  return {
    ...file,
    name,
    unnamed: Boolean(inline) || !name.includes('.'),
    sourceUrl,
    onlyKind: 'image',
  };
}

/**
 * Imports the first of an image's versions that is really an image. Resolves to
 * `{id}`, or to `{failure}`: the code of the last one's.
 */
export async function collectImage(urls, {pageUrl, folderId}) {
  let failure;
  for (const url of urls) {
    const source = await sourceOf(url, pageUrl).catch(() => null);
    const {added = [], skipped} = source
      ? await importFiles([source], {folderId})
      : {};
    if (added.length > 0) return {id: added[0]};
    failure = skipped?.[0]?.code ?? 'not-fetched';
  }
  return {failure};
}
