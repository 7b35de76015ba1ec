// The real entry, with the real adapters over the libraries' own mocks.
import { render, screen, userEvent } from '@testing-library/react-native';
import { registerRootComponent } from 'expo';
import '../../index.js';

jest.mock('expo', () => ({ ...jest.requireActual('expo'), registerRootComponent: jest.fn() }));
jest.mock('expo-constants', () => ({
  expoConfig: { version: '1.0.0', extra: { apiUrl: 'https://api.beadlark.test' } },
}));
jest.mock('expo-localization', () => ({ getLocales: () => [{ languageTag: 'de-AT' }] }));

const PATIENCE = { timeout: 60_000 };

// The running app keeps timers, which would hold Jest open.
jest.useFakeTimers();

test('the phone app starts in the system’s language, and makes and opens a pattern', async () => {
  const [[Root]] = registerRootComponent.mock.calls;
  const press = async (name) =>
    userEvent.press(await screen.findByRole('button', { name }, PATIENCE));
  render(<Root />);

  await press('Überspringen');
  expect(await screen.findAllByRole('tab', {}, PATIENCE)).toHaveLength(6);
  await press('Leer');
  await press('Loszeichnen');
  expect(await screen.findByRole('button', { name: 'Rückgängig' }, PATIENCE)).toBeDisabled();
});
