import { act, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { Modal, Platform } from 'react-native';
import { startTranslations } from '../../locales/index.js';
import { confirm } from '../../stores/dialogStore.js';
import { DialogHost } from './DialogHost.js';
import { Sheet } from './Sheet.js';

jest.useFakeTimers();
startTranslations('en');

function OpenSheet({ title, children }) {
  const [visible, setVisible] = useState(true);
  return (
    <Sheet title={title} visible={visible} onClose={() => setVisible(false)}>
      {children}
    </Sheet>
  );
}

const headings = () => screen.queryAllByRole('heading').map((heading) => heading.props.children);

// The system sends Back to the modal on top, and iOS reports when a modal has gone.
async function goBack() {
  const top = screen.UNSAFE_getAllByType(Modal).findLast((modal) => modal.props.visible);
  act(() => top.props.onRequestClose());
  await act(() => jest.advanceTimersByTimeAsync(300));
  if (Platform.OS === 'ios') act(() => top.props.onDismiss());
}

test('Back closes a dialog, then the upper sheet, then the lower', async () => {
  render(
    <>
      <OpenSheet title="Lower">
        <OpenSheet title="Upper" />
      </OpenSheet>
      <DialogHost />
    </>,
  );
  let answer;
  act(() => void (answer = confirm({ title: 'Sure?', confirmLabel: 'Yes' })));
  expect(headings()).toEqual(['Lower', 'Upper', 'Sure?']);

  await goBack();
  expect(await answer).toBe(false);
  expect(headings()).toEqual(['Lower', 'Upper']);
  await goBack();
  expect(headings()).toEqual(['Lower']);
  await goBack();
  expect(headings()).toEqual([]);
});

test('a sheet beside an open one waits for it to go', async () => {
  render(
    <>
      <OpenSheet title="First" />
      <OpenSheet title="Second" />
    </>,
  );
  expect(headings()).toEqual(['First']);
  await goBack();
  expect(headings()).toEqual(['Second']);
});
