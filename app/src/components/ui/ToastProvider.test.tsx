import { render, screen } from '@testing-library/react-native';
import { Dimensions, StyleSheet } from 'react-native';
import { ToastProvider } from './ToastProvider';

// The tab bar and the job's buttons, as measured in a browser 390 wide.
test.each([
  [1, 181],
  [2, 276],
])('with text scaled by %d, Undo stays clear of the buttons', (fontScale, barsHeight) => {
  Dimensions.set({ window: { ...Dimensions.get('window'), fontScale } });
  render(<ToastProvider />);

  const { bottom } = StyleSheet.flatten(screen.UNSAFE_getByProps({ role: 'status' }).props.style);
  expect(bottom).toBeGreaterThan(barsHeight);
});
