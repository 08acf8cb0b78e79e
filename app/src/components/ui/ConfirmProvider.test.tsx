import '@/i18n';

import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Modal, Platform } from 'react-native';
import { ConfirmProvider, useConfirm } from './ConfirmProvider';
import { Sheet } from './Sheet';

function openSheet() {
  const sheet = { onClose: jest.fn() };
  function Form() {
    Object.assign(sheet, { confirm: useConfirm() });
    return <Sheet title="Add Note" onClose={sheet.onClose} />;
  }
  render(<Form />, { wrapper: ConfirmProvider });
  return sheet;
}

test('questions show over a sheet one at a time, and each gets its own answer', async () => {
  const sheet = openSheet();
  let answers;
  act(() => {
    answers = Promise.all([
      sheet.confirm({ title: 'First?' }),
      sheet.confirm({ title: 'Second?' }),
    ]);
  });
  expect(screen.queryByText('Second?')).toBeNull();
  // iOS would drop a second Modal without a word.
  expect(screen.UNSAFE_queryAllByType(Modal)).toHaveLength(Platform.OS === 'ios' ? 0 : 2);

  fireEvent.press(screen.getByRole('button', { name: 'OK' }));
  // Android's back button, or VoiceOver's escape gesture.
  fireEvent(
    screen.getByText('Second?'),
    Platform.OS === 'ios' ? 'accessibilityEscape' : 'requestClose',
  );

  expect(await answers).toEqual([true, false]);
  expect(sheet.onClose).not.toHaveBeenCalled();
});
