import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { Button } from './Button';

test('a second tap is dropped until the first has finished', async () => {
  let finish;
  const onPress = jest.fn(() => new Promise((resolve) => (finish = resolve)));
  render(<Button label="Save" onPress={onPress} />);
  const save = screen.getByRole('button', { name: 'Save' });

  // In one `act`, so that nothing renders between the taps.
  act(() => {
    fireEvent.press(save);
    fireEvent.press(save);
  });
  expect(onPress).toHaveBeenCalledTimes(1);
  expect(save).not.toBeBusy();
  await waitFor(() => expect(save).toBeBusy());

  await act(async () => finish());
  fireEvent.press(save);
  expect(onPress).toHaveBeenCalledTimes(2);
});
