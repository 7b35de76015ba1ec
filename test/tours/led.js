// The LED preview: searching, connected, cropped, in the editor, and each way that it can fail.
import { SAMPLE_NAMES, samplePattern } from '../../dev/samples/patterns.js';
import { button, shownText, tap } from '../e2e/support/app.js';
import { fakePanel, openLedPreview, setRadio } from '../e2e/support/led.js';
import { SILENT, SQUARE, STRIP } from '../led/fakeLedScreen.js';

export default async function tour({ page, t, open, shot }) {
  const connect = ({ name }) => tap(page, t('led.connectTo', { name }));
  const [{ title }] = await open({ patterns: [samplePattern(SAMPLE_NAMES[0])] });
  await page.addStyleTag({ content: '#fake-led-screen { display: none }' });
  await openLedPreview(page, title, [t('editor.makeAndShare'), t('editor.next.ledPreview')]);
  await shownText(page, SQUARE.name).waitFor();
  await shot('nearby');

  await connect(SQUARE);
  await button(page, t('led.drawLive')).waitFor();
  await shot('connected');
  await tap(page, t('led.drawLive'));
  await shot('editor');
  await tap(page, t('led.pill', { status: t('led.status.live') }));
  await tap(page, t('led.disconnect'));

  await connect(STRIP);
  await page.getByRole('radio', { name: t('led.crop') }).tap();
  await shot('cropped');
  await fakePanel(page, STRIP).dropLink();
  await shot('lost');
  await tap(page, t('led.chooseAnother'));

  await connect(SILENT);
  await shownText(page, t('led.sizeHint')).waitFor();
  await shot('size');
  await tap(page, t('led.disconnect'));
  await shownText(page, SQUARE.name).waitFor();
  await fakePanel(page, SQUARE).set({ isInRange: false });
  await connect(SQUARE);
  await shot('failed');

  await setRadio(page, 'PoweredOff');
  await shot('off');
  await setRadio(page, 'Unauthorized');
  await shot('denied');
}
