// Opens exported files: a picture as pixels, and a PDF as pdf.js renders it.
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import sharp from 'sharp';

const PDFJS = dirname(createRequire(import.meta.url).resolve('pdfjs-dist/package.json'));

/** The picture's size, and `extentOf(hex)`: the box around the first band of rows with that color. */
export async function openPicture(bytes) {
  const { data, info } = await sharp(bytes)
    .removeAlpha()
    .raw()
    .toBuffer({ resolveWithObject: true });
  const { width, height } = info;

  function extentOf(hex, { gap = 12 } = {}) {
    const rgb = parseInt(hex.slice(1), 16);
    let box = null;
    for (let y = 0; y < height && !(box && y > box.bottom + gap); y++) {
      for (let x = 0; x < width; x++) {
        if (data.readUIntBE((y * width + x) * 3, 3) !== rgb) continue;
        box ??= { left: x, right: x, top: y };
        Object.assign(box, {
          left: Math.min(box.left, x),
          right: Math.max(box.right, x),
          bottom: y,
        });
      }
    }
    return box;
  }

  const cut = (area) => sharp(bytes).extract(area).greyscale().raw().toBuffer();
  return { width, height, extentOf, cut };
}

/** Each page's size in millimetres and its text, and page `drawn` as a picture. */
export async function openPdf(context, bytes, { drawn, pixelsPerMm }) {
  const page = await context.newPage();
  await page.route('/pdfjs/**', (route) => {
    const file = new URL(route.request().url()).pathname.replace('/pdfjs/', '');
    return route.fulfill(
      file ? { path: join(PDFJS, file) } : { contentType: 'text/html', body: '' },
    );
  });
  await page.goto('/pdfjs/');
  const { pages, png } = await page.evaluate(
    async ([base64, drawnNumber, resolution]) => {
      const mmPerPoint = 25.4 / 72;
      const library = '/pdfjs/build/pdf.mjs';
      const { getDocument, GlobalWorkerOptions } = await import(library);
      GlobalWorkerOptions.workerSrc = '/pdfjs/build/pdf.worker.mjs';
      const source = {
        data: atob(base64),
        standardFontDataUrl: '/pdfjs/standard_fonts/',
        stopAtErrors: true,
      };
      const pdf = await getDocument(source).promise;
      const read = [];
      for (let number = 1; number <= pdf.numPages; number++) {
        const sheet = await pdf.getPage(number);
        const { items } = await sheet.getTextContent();
        const size = sheet.view.slice(2).map((points) => Math.round(points * mmPerPoint));
        read.push({ size, text: items.map((item) => item.str).join(' ') });
      }
      const sheet = await pdf.getPage(drawnNumber);
      const viewport = sheet.getViewport({ scale: resolution * mmPerPoint });
      const canvas = Object.assign(document.createElement('canvas'), {
        width: viewport.width,
        height: viewport.height,
      });
      const canvasContext = canvas.getContext('2d', { willReadFrequently: true });
      await sheet.render({ canvasContext, viewport, intent: 'print' }).promise;
      return { pages: read, png: canvas.toDataURL().split(',')[1] };
    },
    [bytes.toString('base64'), drawn, pixelsPerMm],
  );
  await page.close();
  return { pages, picture: await openPicture(Buffer.from(png, 'base64')) };
}
