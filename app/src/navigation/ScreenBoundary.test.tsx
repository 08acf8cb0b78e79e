import { fireEvent, render, screen } from '@testing-library/react-native';
import { Text } from '@/components/ui';
import { ScreenBoundary } from './ScreenBoundary';

test('a screen that throws offers a way back, and can be tried again', () => {
  jest.spyOn(console, 'error').mockImplementation(() => {});
  const onGoHome = jest.fn();
  let broken = true;
  function Fragile() {
    if (broken) throw new Error('Cannot render');
    return <Text>Mended</Text>;
  }
  render(
    <ScreenBoundary onGoHome={onGoHome}>
      <Fragile />
    </ScreenBoundary>,
  );

  fireEvent.press(screen.getByRole('button', { name: 'Back to Calendar' }));
  expect(onGoHome).toHaveBeenCalledTimes(1);
  broken = false;
  fireEvent.press(screen.getByRole('button', { name: 'Try again' }));
  expect(screen.getByText('Mended')).toBeVisible();
});
