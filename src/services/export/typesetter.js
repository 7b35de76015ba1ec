// Text for Skia. Plain drawText knows one typeface, so whatever is not Latin, such as a Chinese
// title, goes through Paragraph, which falls back to the phone's own fonts.
import { FontWeight, Skia } from '@shopify/react-native-skia';
import { device } from '../device.js';
import { consume } from '../pictures/drawImage.js';
import { loadTypeface } from '../typefaces.js';

// Phones round a text's width to whole pixels, so it is measured large and scaled down.
const MEASURING_SIZE = 200;
const UNWRAPPED = 100_000;
const LATIN = /^[ -~\u00a0-\u017f–]*$/;

function createFont(typeface) {
  const font = Skia.Font(typeface, MEASURING_SIZE);
  font.setLinearMetrics(true);
  return font;
}

/** Measures and draws one line at a time. */
export async function createTypesetter({ title, language }) {
  const sources = [device.fonts.latin, ...device.fonts.extraFor({ title, language })];
  const faces = await Promise.all(sources.map(loadTypeface));
  const fontFamilies = faces.map((_, index) => `Export ${index}`);
  const provider = Skia.TypefaceFontProvider.Make();
  faces.forEach((face, index) => provider.registerFont(face, fontFamilies[index]));
  const [measuringFont, font] = [createFont(faces[0]), createFont(faces[0])];

  function withParagraph(text, { size, ink }, work) {
    const builder = Skia.ParagraphBuilder.Make({ maxLines: 1 }, provider);
    const paragraph = builder
      .pushStyle({
        color: Skia.Color(ink),
        fontFamilies,
        fontSize: size,
        fontStyle: { weight: FontWeight.SemiBold },
        locale: language,
      })
      .addText(text)
      .build();
    paragraph.layout(UNWRAPPED);
    return consume(paragraph, work);
  }

  return {
    /** The width of the text at size 1. */
    measure(text) {
      const style = { size: MEASURING_SIZE, ink: 'black' };
      const width = LATIN.test(text)
        ? measuringFont.getTextWidth(text)
        : withParagraph(text, style, (paragraph) => paragraph.getLongestLine());
      return width / MEASURING_SIZE;
    },

    draw(canvas, text, { left, baseline, size, ink, paint }) {
      if (LATIN.test(text)) {
        font.setSize(size);
        canvas.drawText(text, left, baseline, paint, font);
        return;
      }
      withParagraph(text, { size, ink }, (paragraph) =>
        paragraph.paint(canvas, left, baseline - paragraph.getLineMetrics()[0].baseline),
      );
    },
  };
}
