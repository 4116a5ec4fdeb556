// A line of text in any script. A Paragraph falls back to the system's fonts.
import {Skia, TextAlign, TextDirection} from '@shopify/react-native-skia';

// Lines come already broken, so a Paragraph must never wrap one.
const NO_WRAP = 1e6;

function withParagraph({text, size, color = 'black', rtl}, use) {
  const paragraph = Skia.ParagraphBuilder.Make({
    textAlign: TextAlign.Left,
    textDirection: rtl ? TextDirection.RTL : TextDirection.LTR,
  })
    .pushStyle({fontSize: size, color: Skia.Color(color)})
    .addText(text)
    .build();
  paragraph.layout(NO_WRAP);
  const result = use(paragraph);
  paragraph.dispose();
  return result;
}

export const measureLine = (text, size) =>
  withParagraph({text, size}, (paragraph) => paragraph.getMaxIntrinsicWidth());

/** `line.x, line.y` is the left end of its baseline. */
export const drawLine = (canvas, line) =>
  withParagraph(line, (paragraph) => {
    const [{baseline}] = paragraph.getLineMetrics();
    paragraph.paint(canvas, line.x, line.y - baseline);
  });
