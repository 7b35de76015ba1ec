// The real LED adapter, over a fake radio and panels that decode its bytes.
import { AppState, PermissionsAndroid, Platform } from 'react-native';
import { BleManager } from 'react-native-ble-plx';
import { SILENT, SQUARE, STRIP } from '../../test/led/fakeLedScreen.js';
import { createFakePanel } from '../../test/led/fakePanel.js';
import { createFakeRadio } from '../../test/led/fakeRadio.js';
import { ledScreen } from './ledScreen.js';

jest.mock('react-native-ble-plx', () => ({ BleManager: jest.fn() }));
jest.useFakeTimers();

const LARGE = { ...SQUARE, model: 4, width: 64, height: 64 };
const LONG = { ...STRIP, model: 0x8f, width: 192, height: 32 };

function setUp(facts = SQUARE, state = undefined) {
  const panel = createFakePanel(facts);
  const radio = createFakeRadio([panel], state);
  BleManager.mockImplementation(() => radio);
  return { panel, radio };
}

/** What the promise comes to once time has passed: its value, or its error's code. */
async function outcome(promise) {
  const settled = promise.catch((error) => error.code);
  await jest.runAllTimersAsync();
  return settled;
}

async function connect(facts) {
  const { panel } = setUp(facts);
  const onLost = jest.fn();
  return { panel, onLost, link: await outcome(ledScreen.connect(panel, { onLost })) };
}

function noise({ width, height }, seed = 1) {
  let state = seed;
  const next = () => (state = (state * 48271) % 2147483647) >> 8;
  return { width, height, rgb: Uint8Array.from({ length: width * height * 3 }, next) };
}

describe.each([
  ['iDotMatrix', LARGE, 3],
  ['iPixel', LONG, 2],
])('%s', (_, facts, blockCount) => {
  const frame = noise(facts);

  test.each([
    [null, 20],
    [23, 20],
    [185, 182],
    [517, 244],
  ])('a frame of several blocks arrives whole at MTU %s', async (mtu, writeSize) => {
    const { panel, link } = await connect({ ...facts, mtu });
    expect(link.size).toEqual({ width: facts.width, height: facts.height });
    panel.messages = [];
    await outcome(link.show(frame));
    expect(panel.messages).toHaveLength(blockCount);
    expect(panel.frames).toEqual([[...frame.rgb]]);
    expect(Math.max(...panel.writeSizes)).toBe(writeSize);
  });

  test('a lost ack fails the frame, and the next starts afresh', async () => {
    const { panel, link } = await connect(facts);
    panel.acksToLose = 1;
    expect(await outcome(link.show(noise(facts, 2)))).toBe('led.noAnswer');
    await outcome(link.show(frame));
    expect(panel.frames).toEqual([[...frame.rgb]]);
  });

  test('a repeated ack is not taken for that of the next block', async () => {
    const { panel, link } = await connect(facts);
    Object.assign(panel, { repeatsAcks: true, ackDelayMs: 100, messages: [] });
    const showing = link.show(frame);
    const onShown = jest.fn();
    showing.then(onShown);
    await jest.advanceTimersByTimeAsync(150);
    expect(panel.messages).toHaveLength(2);
    expect(onShown).not.toHaveBeenCalled();
    await outcome(showing);
    expect(panel.frames).toEqual([[...frame.rgb]]);
  });

  test('a disconnect in mid-frame is reported once, and a new link works', async () => {
    const { panel, link, onLost } = await connect(facts);
    panel.dropsAfterWrites = 5;
    expect(await outcome(link.show(frame))).toBe('led.disconnected');
    await outcome(link.disconnect());
    expect(onLost).toHaveBeenCalledTimes(1);
    const again = await outcome(ledScreen.connect(panel, { onLost }));
    await outcome(again.show(frame));
    expect(panel.frames).toEqual([[...frame.rgb]]);
  });

  test('brightness and disconnecting wait for the frame under way', async () => {
    const { panel, link, onLost } = await connect(facts);
    await outcome(Promise.all([link.show(frame), link.setBrightness(50), link.disconnect()]));
    expect(panel).toMatchObject({ frames: [[...frame.rgb]], brightness: 50, isConnected: false });
    expect(onLost).not.toHaveBeenCalled();
  });
});

test.each([
  [185, [...Array(16).fill(182), 169]],
  [23, [...Array(154).fill(20), 1]],
])('a 32×32 block is cut into the known writes at MTU %i', async (mtu, sizes) => {
  const { panel, link } = await connect({ ...SQUARE, mtu });
  panel.writeSizes = [];
  await outcome(link.show(noise(SQUARE)));
  expect(panel.writeSizes).toEqual(sizes);
});

test('a disconnect while an ack is awaited ends the wait at once', async () => {
  const { panel, link } = await connect();
  panel.acksToLose = 1;
  const showing = link.show(noise(SQUARE));
  await jest.advanceTimersByTimeAsync(10);
  panel.dropLink();
  await expect(showing).rejects.toThrow('led.disconnected');
});

test('a frame that the screen refuses is an error', async () => {
  const { panel, link } = await connect(STRIP);
  panel.ackStatus = 2;
  expect(await outcome(link.show(noise(STRIP)))).toBe('led.refused');
});

test('a screen that does not say its size offers those of its family', async () => {
  const { link, panel } = await connect(SILENT);
  expect(link.size).toBeNull();
  expect(link.sizes.map(({ width }) => width)).toEqual([16, 32, 48, 64]);
  expect(panel.isDrawing).toBe(true);
  await outcome(link.disconnect());
  expect(panel.isDrawing).toBe(false);
});

test('the service is found by its characteristic, and a stranger is let go', async () => {
  const uuid = (short) => `0000${short}-0000-1000-8000-00805f9b34fb`;
  const other = await connect({
    ...STRIP,
    services: { [uuid('fa00')]: ['fa02', 'fa03'].map(uuid) },
  });
  expect(other.link.size).toEqual({ width: 64, height: 16 });
  const stranger = await connect({ ...STRIP, services: {} });
  expect([stranger.link, stranger.panel.isConnected]).toEqual(['led.unknownScreen', false]);
});

test('a scan reports only LED screens, and names location as a cause', async () => {
  const { radio, panel } = setUp();
  const [onFound, onError] = [jest.fn(), jest.fn()];
  const stop = ledScreen.scan({ onFound, onError });
  await jest.runAllTimersAsync();
  stop();
  const screen = { id: panel.id, name: SQUARE.name, family: 'iDotMatrix' };
  expect(onFound.mock.calls).toEqual([[screen], [screen]]);
  expect(radio.isScanning).toBe(false);

  const { BleErrorCode } = jest.requireActual('react-native-ble-plx');
  radio.scanError = { errorCode: BleErrorCode.LocationServicesDisabled };
  ledScreen.scan({ onFound, onError });
  await jest.runAllTimersAsync();
  expect(onError.mock.calls[0][0].code).toBe('led.locationOff');
});

describe('availability', () => {
  let isGranted;
  beforeEach(() => {
    isGranted = true;
    jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({});
    jest.spyOn(PermissionsAndroid, 'check').mockImplementation(async () => isGranted);
  });

  async function watch() {
    const listener = jest.fn();
    const stop = ledScreen.watchAvailability(listener);
    await jest.runAllTimersAsync();
    return { stop, last: () => listener.mock.lastCall[0] };
  }

  test('follows the radio until it is stopped', async () => {
    const { radio } = setUp(SQUARE, 'Unknown');
    const { stop, last } = await watch();
    const after = (state) => {
      radio.setState(state);
      return last();
    };
    expect(last()).toBe('waiting');
    expect(
      ['PoweredOff', 'Resetting', 'Unauthorized', 'Unsupported', 'PoweredOn'].map(after),
    ).toEqual(['off', 'waiting', 'denied', 'unsupported', 'ready']);
    stop();
    expect(after('PoweredOff')).toBe('ready');
  });

  if (Platform.OS !== 'android') return;

  test.each([
    [30, ['ACCESS_FINE_LOCATION']],
    [31, ['BLUETOOTH_SCAN', 'BLUETOOTH_CONNECT']],
  ])(
    'Android API %i asks for %j, and notices a change made in settings',
    async (version, names) => {
      jest.spyOn(Platform, 'Version', 'get').mockReturnValue(version);
      setUp();
      isGranted = false;
      const { last } = await watch();
      const asked = names.map((name) => `android.permission.${name}`);
      expect(PermissionsAndroid.requestMultiple).toHaveBeenLastCalledWith(asked);
      expect(last()).toBe('denied');
      isGranted = true;
      await AppState.addEventListener.mock.lastCall[1]('active');
      expect(last()).toBe('ready');
    },
  );
});
