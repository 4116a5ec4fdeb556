// Writes figures as a one-page PDF. docs/board-export.md describes a figure.
import fontkit from '@pdf-lib/fontkit';
import {
  concatTransformationMatrix,
  LineCapStyle,
  LineJoinStyle,
  PDFDocument,
  popGraphicsState,
  pushGraphicsState,
  rotateDegrees,
  setLineJoin,
  translate,
} from 'pdf-lib';

import {createPictureWriter} from '../drawing/pdf-picture';
import {createTextWriter, paintOf} from '../drawing/pdf-text';

// Acrobat opens no page with a longer side, in points.
const MAX_SIDE = 14400;
const ICON_SIDE = 24;

// A figure's y points down and a page's points up, so every y here is negated.
const placing = ({x, y, w, h, rotation = 0}) => [
  translate(x + w / 2, -y - h / 2),
  rotateDegrees(-rotation),
  translate(-w / 2, h / 2),
];

function drawPath(page, {path, stroke, width}) {
  const {color, opacity} = paintOf(stroke);
  page.drawSvgPath(path, {
    x: 0,
    y: 0,
    borderColor: color,
    borderOpacity: opacity,
    borderWidth: width,
    borderLineCap: LineCapStyle.Round,
  });
}

const drawIcon = (page, {icon, box: {x, y, w}, fill}) =>
  page.drawSvgPath(icon, {x, y: -y, scale: w / ICON_SIDE, ...paintOf(fill)});

const drawBox = (page, {box: {x, y, w, h}, fill}) =>
  page.drawRectangle({x, y: -y - h, width: w, height: h, ...paintOf(fill)});

function addPage(pdf, {x, y, w, h}) {
  const scale = Math.min(1, MAX_SIDE / Math.max(w, h));
  const page = pdf.addPage([w * scale, h * scale]);
  page.pushOperators(
    concatTransformationMatrix(scale, 0, 0, scale, -x * scale, (y + h) * scale),
    setLineJoin(LineJoinStyle.Round),
  );
  return page;
}

export async function write({title, bounds, figures, outPath}, job) {
  const pdf = await PDFDocument.create();
  pdf.registerFontkit(fontkit);
  pdf.setTitle(title);
  const page = addPage(pdf, bounds);
  const drawText = createTextWriter(page);
  const drawPicture = createPictureWriter(page, job);

  for (const {frame, marks} of figures) {
    job.stopIfCancelled();
    job.stillWorking();
    page.pushOperators(pushGraphicsState(), ...placing(frame));
    for (const mark of marks) {
      if (mark.path) drawPath(page, mark);
      else if (mark.text) await drawText(mark);
      else if (mark.picture) await drawPicture(mark);
      else if (mark.icon) drawIcon(page, mark);
      else drawBox(page, mark);
    }
    page.pushOperators(popGraphicsState());
  }
  const bytes = await pdf.save({objectsPerTick: Infinity});
  await job.write(outPath, new Blob([bytes]));
}
