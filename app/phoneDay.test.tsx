import '@/tasks/backgroundSync';
import '@/tasks/tracking';

import { cachedPositions, lastFix, queueCounts, searchJobs } from '@field-service/sync';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import * as Location from 'expo-location';
import { printAsync } from 'expo-print';
import { defineTask } from 'expo-task-manager';
import { engine } from '@/api/engine';
import App from './App';
import { startDemoServer } from './jest/demoServer';
import radio from './jest/native/radio';

configure({ asyncUtilTimeout: 20_000 });

// The pad's page runs in a web view, which jest does not have. This one holds a single stroke.
jest.mock('react-native-signature-canvas', () => {
  const { useImperativeHandle } = require('react');
  return function Canvas({ ref, onGetData, onOK }) {
    useImperativeHandle(ref, () => ({
      fromData() {},
      getData: () => onGetData('[{}]'),
      readSignature: () => onOK('data:image/jpeg;base64,/9j/2Q=='),
    }));
    return null;
  };
});

const tasks = Object.fromEntries(defineTask.mock.calls);
const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const read = (query) => engine.getSession().read(query);

/** The drawer is revealed by an animation, which jest does not run. */
async function open(item) {
  render(<App />);
  fireEvent.press(await screen.findByLabelText(item, { includeHiddenElements: true }));
}

let server;
beforeAll(async () => (server = await startDemoServer()));
afterAll(() => engine.stop().then(server.stop));
beforeEach(() => {
  radio.connected = true;
  // The engine runs on its own timers, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

test('a phone signs in to the address that was typed, and downloads', async () => {
  render(<App />);
  fireEvent.changeText(await screen.findByLabelText('Server address'), server.url);
  await press('Dispatcher');
  expect(await screen.findByText(/^Last synced/)).toBeVisible();
});

test('a signature and its receipt work with no signal, and the background task sends them', async () => {
  const listings = await read(searchJobs('', new Date().toISOString()));
  const { job } = listings.find((each) => each.job.type === 'delivery');
  radio.connected = false;
  await open('Jobs search');
  fireEvent.changeText(await screen.findByLabelText('Search jobs'), job.number);
  fireEvent.press(await screen.findByText(`Delivery ${job.number}`));
  await press(/Capture Signature/);
  fireEvent.changeText(await screen.findByLabelText("Signer's name"), 'Ada Signer');
  await press('Accept');
  await screen.findByText(/^(Signature saved|Signed and delivered)/);
  if (screen.queryByText('OK')) await press('OK');

  printAsync.mockRejectedValueOnce(new Error('Printing is unavailable'));
  await press('Print Receipt');
  await press('Print');
  expect(await screen.findByText('No printer was found')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Share PDF' })).toBeVisible();
  expect(printAsync.mock.calls[0][0].html).toMatch(/data:image\/jpeg.*Signed by Ada Signer/s);

  screen.unmount();
  expect((await read(queueCounts)).waiting).toBeGreaterThanOrEqual(2);
  radio.connected = true;
  await tasks['field-service-sync']();
  expect(await read(queueCounts)).toEqual({ waiting: 0, needAttention: 0 });
});

test('tracking needs the background permission, and then keeps only the fixes that are due', async () => {
  await open('Settings');
  Location.requestBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  fireEvent.press(await screen.findByText('Share my location'));
  await press('Turn on');
  expect(await screen.findByText(/^Tracking needs location in the background/)).toBeVisible();
  await press('Cancel');
  expect(screen.getByRole('switch', { name: 'Share my location' })).not.toBeChecked();
  expect(Location.startLocationUpdatesAsync).not.toHaveBeenCalled();

  fireEvent.press(screen.getByText('Share my location'));
  await press('Turn on');
  await waitFor(() => expect(Location.startLocationUpdatesAsync).toHaveBeenCalled());
  const fix = (latitude) => ({
    coords: { latitude, longitude: -1.5, accuracy: 5 },
    timestamp: Date.now(),
  });
  await tasks['field-service-location']({ data: { locations: [53.8, 53.802, 53.8021].map(fix) } });
  expect(await read(lastFix)).toMatchObject({ lat: 53.802 });
});

test('Find Engineers lists field staff, and signing out stops the tracking', async () => {
  await open('Find Engineers');
  const rows = await screen.findAllByTestId('staff-row');
  expect(rows).toHaveLength((await read(cachedPositions)).positions.length);

  await engine.getSession().syncNow();
  fireEvent.press(screen.getByLabelText('Sign out', { includeHiddenElements: true }));
  await screen.findByText('Sign out?');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  expect(await Location.hasStartedLocationUpdatesAsync()).toBe(false);
});
