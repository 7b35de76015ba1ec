// Export, in its three formats.
import { samplePattern } from '../../dev/samples/patterns.js';
import { tap } from '../e2e/support/app.js';
import { choose, openFromEditor } from '../e2e/support/stock.js';

export default async function tour({ page, t, open, shot }) {
  const previewShown = () =>
    page
      .getByRole('img', { name: t('export.preview') })
      .first()
      .waitFor();
  const [pattern] = await open({ patterns: [samplePattern('luckyCat')] });
  await openFromEditor(page, pattern, 'export', t);
  await previewShown();
  await shot('picture');
  await choose(page, 'PDF');
  await tap(page, t('export.next'));
  await previewShown();
  await shot('print');
  await choose(page, 'CSV');
  await shot('list');
}
