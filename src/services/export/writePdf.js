// Pages as a PDF file. pdf-lib's main entry crashes when Metro bundles it; its CommonJS build works.
import { PDFDocument, PrintScaling, StandardFonts } from 'pdf-lib/cjs/index.js';
import { inSteps } from './inSteps.js';
import { createPageWriter } from './pdfPen.js';

export async function writePdf(sheets, { title, language, lettering, ...progress }) {
  const pdf = await PDFDocument.create();
  pdf.setTitle(title);
  pdf.setCreator('Beadlark');
  pdf.setLanguage(language);
  // Asks the print dialog not to shrink the page to fit.
  pdf.catalog.getOrCreateViewerPreferences().setPrintScaling(PrintScaling.None);
  const font = await pdf.embedFont(StandardFonts.HelveticaBold);
  const drawPage = createPageWriter(pdf, font, lettering);
  await inSteps(
    sheets,
    (sheet) => drawPage(pdf.addPage([sheet.width, sheet.height]), sheet),
    progress,
  );
  return pdf.save({ useObjectStreams: false, objectsPerTick: Infinity });
}
