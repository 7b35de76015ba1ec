// The editor screen under both phones' presets: what a browser cannot play.
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AppState } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { memoryFiles, memoryStorage } from '../../../../test/support/memoryDevice.js';
import { patternOf, toSketch } from '../../../../test/support/sketch.js';
import { BeadCanvas } from '../../../components/BeadCanvas/index.js';
import { Text } from '../../../components/Text.js';
import { startTranslations } from '../../../locales/index.js';
import { device, provideDevice } from '../../../services/device.js';
import { uploadLocalWork } from '../../../stores/localWork.js';
import { LOCAL_OWNER, switchOwner } from '../../../stores/ownerStore.js';
import { createPattern, deletePattern, openPattern } from '../../../stores/patternStore.js';
import { EditorScreen } from './index.js';

const Stack = createNativeStackNavigator();
const storedRow = (patternId) => toSketch(openPattern(patternId))[0];
const ExportProbe = ({ route }) => <Text>Exporting {storedRow(route.params.patternId)}</Text>;

async function openAndPlaceOneBead() {
  provideDevice({ storage: memoryStorage(), files: memoryFiles() });
  await switchOwner(LOCAL_OWNER);
  const patternId = await createPattern({ ...patternOf(3, 1, [1, 0, 0]), title: 'Fox' });
  render(
    <GestureHandlerRootView>
      <NavigationContainer>
        <Stack.Navigator screenOptions={{ headerShown: false }}>
          <Stack.Screen name="Editor" component={EditorScreen} initialParams={{ patternId }} />
          <Stack.Screen name="Export" component={ExportProbe} />
        </Stack.Navigator>
      </NavigationContainer>
    </GestureHandlerRootView>,
  );
  await screen.findByText('3×1 · Saved');
  const { onStrokeStart, onStrokeEnd } = screen.UNSAFE_getByType(BeadCanvas).props;
  await act(async () => {
    onStrokeStart({ x: 2, y: 0 });
    onStrokeEnd();
  });
  expect(screen.getByText('3×1 · Saving…')).toBeOnTheScreen();
  return patternId;
}

const press = (name) => userEvent.press(screen.getByRole('button', { name }));

async function goToBackground() {
  const listeners = AppState.addEventListener.mock.calls.filter(([event]) => event === 'change');
  await act(() => Promise.all(listeners.map(([, listener]) => listener('background'))));
}

beforeAll(() => startTranslations('en'));
beforeEach(() => {
  jest.useFakeTimers();
  AppState.addEventListener.mockClear();
});

test('going to the background saves at once', async () => {
  const patternId = await openAndPlaceOneBead();
  await goToBackground();
  expect(storedRow(patternId)).toBe('1.1');
  expect(screen.getByText('3×1 · Saved')).toBeOnTheScreen();
});

test('the legend counts a bead just after the lift, not during it', async () => {
  await openAndPlaceOneBead();
  expect(screen.getByRole('button', { name: /, 1 bead$/ })).toBeOnTheScreen();
  await act(() => jest.advanceTimersByTimeAsync(200));
  expect(screen.getByRole('button', { name: /, 2 beads$/ })).toBeOnTheScreen();
});

test('the next screen opens on the beads just placed', async () => {
  await openAndPlaceOneBead();
  await press('Export pattern');
  expect(await screen.findByText('Exporting 1.1')).toBeOnTheScreen();
});

test('a failed save is shown, and can be tried again', async () => {
  await openAndPlaceOneBead();
  device.storage.failWrites = true;
  await goToBackground();
  expect(screen.getByText('3×1 · Not saved')).toBeOnTheScreen();
  device.storage.failWrites = false;
  await press('Try again');
  await waitFor(() => expect(screen.getByText('3×1 · Saved')).toBeOnTheScreen());
});

test('a pattern that is deleted elsewhere says so', async () => {
  const patternId = await openAndPlaceOneBead();
  await act(() => deletePattern(patternId));
  expect(await screen.findByText('This pattern is no longer on this device.')).toBeOnTheScreen();
});

test('a pattern left behind at sign-in is not called lost, and opens once uploaded', async () => {
  await openAndPlaceOneBead();
  await act(() => switchOwner('ann'));
  expect(await screen.findByText('Your pattern is safe')).toBeOnTheScreen();
  await act(() => uploadLocalWork('ann'));
  expect(await screen.findByRole('button', { name: 'Undo' })).toBeEnabled();
});

test('an undo by two fingers says how to take it back', async () => {
  await openAndPlaceOneBead();
  await act(async () => screen.UNSAFE_getByType(BeadCanvas).props.onTwoFingerTap());
  await act(() => jest.advanceTimersByTimeAsync(3000));
  expect(screen.getByText('Undone: Pencil')).toBeOnTheScreen();
  expect(screen.getByText(/Tap with three/)).toBeOnTheScreen();
});
