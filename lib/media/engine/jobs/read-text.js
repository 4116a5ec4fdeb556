import {previewPath} from '../../cache-paths';
import {MAX_TEXT} from '../../limits';
import {fitWithin} from '../../picture-sizes';
import {render} from '../canvas';
import {readCanvas, readingSide} from '../text/read-picture';
import {createWordList} from '../text/words';
import {withSource} from '../with-source';

// A scan may carry a little real text, such as a page number or a stamp.
const TEXT_LAYER_CHARACTERS = 50;
const PAGES_BETWEEN_BREAKS = 10;

// pdf.js never yields by itself, so a cancel or an urgent job would go unheard.
const takeBreak = () =>
  new Promise((resolve) => {
    setTimeout(resolve);
  });

async function readPages(source, words, job) {
  const count = Math.min(source.sequence.count, MAX_TEXT.pages);
  let scans = 0;
  let pagesRead = 0;
  let failure;

  async function readPage(number) {
    const page = await source.still(number);
    const text = await page.text();
    words.add(text);
    const isScan = text.replace(/\s/g, '').length < TEXT_LAYER_CHARACTERS;
    if (isScan && scans++ < MAX_TEXT.scannedPages) {
      const canvas = await page.draw(fitWithin(page, readingSide(page)));
      words.add(await readCanvas(canvas, job));
      await takeBreak();
    }
  }

  for (let number = 1; number <= count && !words.isFull(); number++) {
    // One damaged page must not cost the words of the others.
    try {
      await readPage(number);
      pagesRead += 1;
    } catch (error) {
      failure = error;
    }
    if (number % PAGES_BETWEEN_BREAKS === 0) {
      job.stillWorking();
      await takeBreak();
    }
    job.stopIfCancelled();
  }
  if (pagesRead === 0) throw failure;
}

// A kill can leave a cached picture empty.
const hasContent = async (path, job) =>
  (await job.exists(path)) && (await job.openFile(path)).size > 0;

/** The words in a picture or a PDF. A PDF with a password gives none. */
export const readText = ({contentHash}, job) =>
  withSource(job, async (source, {kind}) => {
    const preview = contentHash && previewPath(contentHash);
    if (source.slow && preview && (await hasContent(preview, job))) {
      return readText({}, {...job, args: {path: preview}});
    }
    if (source.refusal) return '';
    const words = createWordList();
    if (kind === 'pdf') {
      await readPages(source, words, job);
    } else {
      const canvas = await render(source, readingSide(source));
      words.add(await readCanvas(canvas, job));
    }
    return words.text();
  });
