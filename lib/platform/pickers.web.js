import {duringSystemUi} from './away';
import {sourceOfFile} from './file-source.web';

// Systems that have no media type for these would grey them out.
const GALLERY_TYPES =
  'image/*,video/*,.heic,.heif,.avif,.jxl,.jp2,.dng,.cr2,.cr3,.crw,.nef,.nrw,.arw,.raf,.orf,.rw2,.pef,.srw,.kdc';

/** Browser only: the plain file chooser. `options` are properties of its input. */
export function chooseFiles(options) {
  const chosen = new Promise((resolve) => {
    const input = document.createElement('input');
    const finish = () => {
      input.remove();
      resolve([...input.files].map((blob) => sourceOfFile(blob)));
    };
    Object.assign(input, {type: 'file', multiple: true, hidden: true}, options);
    input.addEventListener('change', finish);
    input.addEventListener('cancel', finish);
    // Safari may collect an input that is not in the page before it answers.
    document.body.append(input);
    input.click();
  });
  return duringSystemUi(chosen);
}

/** Resolves to sources, none when cancelled. */
export const pickFromGallery = () => chooseFiles({accept: GALLERY_TYPES});

/** Resolves to sources, none when cancelled. */
export const pickFiles = ({multiple = true} = {}) => chooseFiles({multiple});

// The browser's pickers make no copies.
export const clearPickerCopies = () => Promise.resolve();
