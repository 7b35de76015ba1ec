// Whole exports, made with real Skia pixels under the phones' presets.
import { Skia } from '@shopify/react-native-skia';
import { unzipSync, unzlibSync } from 'fflate';
import { PDFDocument, PDFName } from 'pdf-lib/cjs/index.js';
import { samplePattern } from '../../../dev/samples/patterns.js';
import { fonts } from '../../device/fonts.js';
import { startTranslations } from '../../locales/index.js';
import { provideDevice } from '../device.js';
import { asOneFile, chartExport } from './exportFiles.js';

jest.mock('@expo-google-fonts/inter/600SemiBold/index.js', () =>
  require('../../../test/support/labelFont.js'),
);

startTranslations('en');
provideDevice({ fonts });

// Helvetica has no Cyrillic, so this title takes the same way as a Chinese one.
const pattern = { ...samplePattern('frog'), title: 'Жаба' };
const exportAs = (format) => chartExport(pattern, { format, paper: 'a4', language: 'en' });

test('a picture decodes at the size of its sheet', async () => {
  const job = exportAs('png');
  const [file] = await job.write();
  const image = Skia.Image.MakeImageFromEncoded(Skia.Data.fromBytes(file.bytes));
  expect(file.name).toBe('Жаба.png');
  expect(job.sheets).toMatchObject([{ width: image.width(), height: image.height() }]);
});

test('a print asks for true size, and sets a title that Helvetica lacks as one picture', async () => {
  const [file] = await exportAs('pdf').write();
  const pdf = await PDFDocument.load(file.bytes);
  expect([pdf.getTitle(), pdf.getPageCount()]).toEqual(['Жаба', 2]);
  expect(pdf.catalog.getViewerPreferences().getPrintScaling()).toBe('None');

  const entry = (object, name) => object.dict?.get(PDFName.of(name));
  const objects = pdf.context.enumerateIndirectObjects().map(([, object]) => object);
  const [title, ...others] = objects.filter((object) => entry(object, 'Width'));
  const pixels = unzlibSync(title.contents);
  expect(others).toEqual([]);
  expect(pixels).toHaveLength(entry(title, 'Width').asNumber() * entry(title, 'Height').asNumber());
  const inked = pixels.filter((grey) => grey < 128).length / pixels.length;
  expect(inked).toBeGreaterThan(0.1);
  expect(inked).toBeLessThan(0.5);
});

test('a cancelled export stops', async () => {
  const controller = new AbortController();
  const writing = exportAs('png').write({
    signal: controller.signal,
    onProgress: () => controller.abort(),
  });
  await expect(writing).rejects.toThrow('cancelled');
});

test('several files are shared as one ZIP', () => {
  const files = ['小猫.png', '小猫 1.png'].map((name, part) => ({
    name,
    bytes: Uint8Array.of(part),
  }));
  const { name, bytes } = asOneFile(files, '小猫');
  expect([name, ...Object.keys(unzipSync(bytes))]).toEqual(['小猫.zip', '小猫.png', '小猫 1.png']);
});
