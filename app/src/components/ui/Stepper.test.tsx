import '@/i18n';

import { fireEvent, render, screen } from '@testing-library/react-native';
import { Stepper } from './Stepper';

test('a typed number is taken, and one out of range is refused until it is put right', () => {
  const heard = { onChange: jest.fn(), onValidity: jest.fn() };
  render(<Stepper label="Days" value={14} min={1} max={90} {...heard} />);

  fireEvent.changeText(screen.getByLabelText('Days'), '900');
  expect(screen.getByText('Type a whole number, 1 to 90.')).toBeVisible();
  expect(heard.onChange).not.toHaveBeenCalled();
  expect(heard.onValidity).toHaveBeenLastCalledWith(false);

  fireEvent.changeText(screen.getByLabelText('Days'), '٩٠');
  expect(screen.queryByRole('alert')).toBeNull();
  expect(heard.onChange).toHaveBeenLastCalledWith(90);
  expect(heard.onValidity).toHaveBeenLastCalledWith(true);
});
