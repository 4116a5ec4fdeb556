/* eslint-disable max-classes-per-file, class-methods-use-this -- pdf.js takes its adapters as classes */
import {
  getDocument,
  PDFDataRangeTransport,
  VerbosityLevel,
} from 'pdfjs-dist/legacy/build/pdf.mjs';
// The engine is already off the app's thread, so the parser runs beside it.
import 'pdfjs-dist/legacy/build/pdf.worker.mjs';

import {readAsset} from '../assets';
import {createCanvas, release} from '../canvas';
import {createSoftMasks} from './soft-masks';

const RANGE_BYTES = 256 * 1024;
const ASSET_FOLDERS = {
  cMapUrl: 'cmaps',
  standardFontDataUrl: 'fonts',
  wasmUrl: 'wasm',
};

class BinaryDataFactory {
  fetch = ({kind, filename}) =>
    readAsset(`pdf/${ASSET_FOLDERS[kind]}/${encodeURIComponent(filename)}`);
}

/** pdf.js's own canvases and filters need a DOM, which a Worker lacks. */
function createFactories() {
  const {filters, applyOn} = createSoftMasks();

  class CanvasFactory {
    create(width, height) {
      const canvas = createCanvas({width, height});
      return {canvas, context: applyOn(canvas.getContext('2d'))};
    }

    reset({canvas}, width, height) {
      Object.assign(canvas, {width, height});
    }

    destroy({canvas}) {
      release(canvas);
    }
  }

  class FilterFactory {
    constructor() {
      Object.assign(this, filters);
    }
  }

  return {CanvasFactory, FilterFactory};
}

/** Starts pdf.js on a stored file. It reads only the ranges that it needs. */
export function loadDocument(file, password) {
  const range = new PDFDataRangeTransport(file.size, null);
  const task = getDocument({
    range,
    rangeChunkSize: RANGE_BYTES,
    disableAutoFetch: true,
    disableStream: true,
    password,
    ...createFactories(),
    BinaryDataFactory,
    // Fonts are added to its `fonts`, which a Worker has too.
    ownerDocument: globalThis.document ?? globalThis,
    useSystemFonts: false,
    useWorkerFetch: false,
    isEvalSupported: false,
    verbosity: VerbosityLevel.ERRORS,
  });
  range.requestDataRange = (start, end) =>
    file.read(start, end).then(
      // A copy, since pdf.js takes the buffer for its own.
      (bytes) => range.onDataRange(start, bytes.slice()),
      () => task.destroy(),
    );
  return task;
}
