import { fireEvent, render, screen } from '@testing-library/react-native';
import App from './App';
import radio from './jest/native/radio';

test('a phone asks for the server, and with no signal says to connect and keeps the form', async () => {
  radio.connected = false;
  render(<App />);
  fireEvent.press(await screen.findByRole('button', { name: 'Sign in' }, { timeout: 20_000 }));
  expect(await screen.findByText('Enter the address that your office gave you')).toBeVisible();

  fireEvent.changeText(screen.getByLabelText('Server address'), ' Field.Shop.example/ ');
  fireEvent.changeText(screen.getByLabelText('Company code'), 'demo');
  fireEvent.changeText(screen.getByLabelText('Username'), 'engineer');
  fireEvent.changeText(screen.getByLabelText('Password'), 'demo-password');
  fireEvent(screen.getByLabelText('Password'), 'submitEditing');

  expect(await screen.findByText('Connect to sign in for the first time')).toBeVisible();
  expect(radio.sent.map(({ url }) => url)).toContain('https://field.shop.example/auth/login');
  expect(screen.getByLabelText('Server address').props).toMatchObject({
    inputMode: 'url',
    autoCapitalize: 'none',
    autoCorrect: false,
  });
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('demo-password');
});
