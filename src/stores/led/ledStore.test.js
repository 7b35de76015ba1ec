// Following a pattern live: the real stores and editor, with the fake LED screen.
import { createFakeLedScreen } from '../../../test/led/fakeLedScreen.js';
import { stroke } from '../../../test/support/edits.js';
import { memoryFiles, memoryStorage } from '../../../test/support/memoryDevice.js';
import { patternOf } from '../../../test/support/sketch.js';
import { provideDevice } from '../../services/device.js';
import { openEditor } from '../editorStore.js';
import { LOCAL_OWNER, switchOwner } from '../ownerStore.js';
import { createPattern, deletePattern } from '../patternStore.js';
import { useLedSettings } from './ledSettings.js';
import { connectLed, disconnectLed, followOnLed, refreshLed, useLed } from './ledStore.js';

const pass = (ms) => jest.advanceTimersByTimeAsync(ms);
const litIn = (frame) => frame.filter((byte, i) => i % 3 === 0 && byte > 0).length;
let panel;
let session;
const draw = (x) => stroke(session, [{ x, y: 0 }]);

beforeEach(async () => {
  jest.useRealTimers();
  const ledScreen = createFakeLedScreen();
  [panel] = ledScreen.radio.panels;
  provideDevice({ ledScreen, storage: memoryStorage(), files: memoryFiles() });
  await switchOwner(LOCAL_OWNER);
  const id = await createPattern({ ...patternOf(32, 32), title: 'Test' });
  jest.useFakeTimers();
  session = await openEditor(id);
  session.chooseColor(1);
  followOnLed(id);
  connectLed(panel);
  await pass(1000);
});

afterEach(async () => {
  disconnectLed();
  session.close();
  await pass(10_000);
});

test('a slow screen gets only the newest frame, and drawing does not wait for it', async () => {
  panel.ackDelayMs = 2000;
  draw(0);
  expect(panel.frames.map(litIn)).toEqual([0]);
  for (let x = 1; x < 20; x++) {
    await pass(50);
    draw(x);
  }
  await pass(10_000);
  expect(panel.frames.map(litIn)).toEqual([0, 1, 20]);
  expect(useLed.getState().delivery).toBe('shown');
});

test('a quick screen is not flooded', async () => {
  for (let x = 0; x < 30; x++) {
    draw(x);
    await pass(100);
  }
  await pass(1000);
  expect(panel.frames.length).toBeLessThanOrEqual(7);
  expect(litIn(panel.frames.at(-1))).toBe(30);
});

test('brightness is sent by itself, without the frame', async () => {
  expect(panel.brightness).toBe(useLedSettings.getState().brightness);
  useLedSettings.setState({ brightness: 25 });
  await pass(1000);
  expect([panel.brightness, panel.frames.length]).toEqual([25, 1]);
});

test('a lost ack is retried quietly, and three in a row are shown', async () => {
  panel.acksToLose = 1;
  draw(0);
  await pass(6000);
  expect(useLed.getState()).toMatchObject({ delivery: 'shown', error: null });

  panel.acksToLose = 3;
  draw(1);
  await pass(60_000);
  expect(useLed.getState()).toMatchObject({ delivery: 'failed', error: { code: 'led.noAnswer' } });
  refreshLed();
  await pass(1000);
  expect(useLed.getState()).toMatchObject({ delivery: 'shown', error: null });
});

test('a connection cancelled on its way is closed when it arrives', async () => {
  await disconnectLed();
  panel.ackDelayMs = 300;
  connectLed(panel);
  await pass(100);
  expect(panel.isConnected).toBe(true);
  disconnectLed();
  await pass(5000);
  expect([useLed.getState().status, panel.isConnected, panel.frames.length]).toEqual([
    'idle',
    false,
    1,
  ]);
});

test('deleting the pattern takes it off the screen', async () => {
  deletePattern(session.id);
  await pass(1000);
  expect(useLed.getState().status).toBe('idle');
  expect(panel).toMatchObject({ isConnected: false, isDrawing: false });
});
