// The share code's ticket, its scanner and its deep link, on the phones' own components.
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { Share } from 'react-native';
import { readShareCode } from '../../../../core/share/shareCode.js';
import { system } from '../../../device/system.js';
import { startTranslations } from '../../../locales/index.js';
import { LINKING } from '../../../navigation/linking.js';
import { provideDevice } from '../../../services/device.js';
import { CodeScanner } from './components/CodeScanner.js';
import { CodeTicket } from './components/CodeTicket.js';

const press = (label) => act(async () => fireEvent.press(screen.getByLabelText(label)));
const fromCamera = (event, detail) => fireEvent(screen.UNSAFE_getByType(CameraView), event, detail);

async function startScanning(onCode) {
  jest.spyOn(Camera, 'requestCameraPermissionsAsync').mockResolvedValue({ granted: true });
  render(<CodeScanner onCode={onCode} />);
  await press('Scan a QR code');
}

beforeAll(() => {
  startTranslations('en');
  provideDevice({ system });
});

test('the message that Send hands to the share sheet can be pasted whole', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({});
  render(<CodeTicket shared={{ code: 'K7MP2XLQ', snapshot: { title: 'ELEPHANT & <co>' } }} />);
  await press('Send');
  const [{ message }] = share.mock.lastCall;
  expect(message).toContain('“ELEPHANT & <co>”');
  expect(readShareCode(message)).toBe('K7MP2XLQ');
});

test('the scanner passes over other QR images, and stops at one of ours', async () => {
  const onCode = jest.fn();
  await startScanning(onCode);
  fromCamera('barcodeScanned', { data: 'https://shop.example/K7MP2XLQ' });
  expect(screen.getByText("That isn't a Beadlark code")).toBeOnTheScreen();
  fromCamera('barcodeScanned', { data: 'beadlark://code/K7MP2XLQ' });
  expect(onCode.mock.calls).toEqual([['K7MP2XLQ']]);
  expect(screen.UNSAFE_queryByType(CameraView)).toBeNull();
});

test('a camera that does not start says so', async () => {
  await startScanning();
  fromCamera('mountError', { message: 'In use' });
  expect(screen.getByText(/The camera didn't start/)).toBeOnTheScreen();
});

test('a link opens Import code above the tabs, and no other screen', () => {
  const routesOf = (path) => LINKING.getStateFromPath(path, LINKING.config)?.routes;
  expect(routesOf('code/k7mp-2xlq%E3?code=a&code=b')).toMatchObject([
    { name: 'Home' },
    { name: 'ImportCode', params: { code: 'k7mp-2xlq' } },
  ]);
  expect(['Admin', 'code/', ''].map(routesOf)).toEqual([undefined, undefined, undefined]);
});
