import '@/tasks/backgroundSync';
import '@/tasks/tracking';

import { cachedPositions, lastFix, queueCounts, searchJobs } from '@field-service/sync';
import {
  configure,
  fireEvent,
  render,
  screen,
  waitFor,
  within,
} from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { Platform } from 'react-native';
import { engine } from '@/api/engine';
import { jobTitle } from '@/utils/jobTitle';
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
async function chooseFromMenu(item) {
  fireEvent.press(await screen.findByLabelText(item, { includeHiddenElements: true }));
}

function open(item) {
  render(<App />);
  return chooseFromMenu(item);
}

async function openJob(type) {
  const listings = await read(searchJobs('', new Date().toISOString()));
  const { job } = listings.find((each) => each.job.type === type);
  await open('Jobs search');
  fireEvent.changeText(await screen.findByLabelText('Search jobs'), job.number);
  fireEvent.press(await screen.findByText(jobTitle(job)));
}

const openTab = async (name) => fireEvent.press(await screen.findByRole('tab', { name }));
const heading = (name) => screen.findByRole('heading', { name });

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

test("the Calendar's week, the Sync Queue and Needs attention open", async () => {
  await open('Sync Queue');
  expect(await screen.findByText('Everything has reached the office')).toBeVisible();
  await chooseFromMenu(/^Needs attention/);
  expect(await heading('Needs attention')).toBeVisible();
  await chooseFromMenu('Calendar');
  await openTab('Week');
  expect(await screen.findByText('This week')).toBeVisible();
});

test("a service job's tabs, sheets and screens open, and a note reaches its history", async () => {
  await openJob('serviceJob');
  for (const [tab, action, title, exit] of [
    ['Details', 'Correct Serial', 'Serial Entry', 'Back'],
    ['Details', 'Take Payment', 'Take Payment', 'Back'],
    ['Details', /Change Status/, 'Change Status', 'Close'],
    ['Parts', 'Assign Part', 'Assign Part', 'Back'],
    ['Charges', 'Show customer', 'Your bill', 'Back'],
    ['Charges', 'Add Cost/Charge', 'Add Cost/Charge', 'Close'],
  ]) {
    await openTab(tab);
    await press(action);
    expect(await heading(title)).toBeVisible();
    await press(exit);
  }
  await openTab('History');
  await press('Add Note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Typed on a phone');
  await press(/^Save/);
  expect(await screen.findByText('Typed on a phone')).toBeVisible();
});

test("a refused camera is explained, and an allowed one's picture is shrunk and kept", async () => {
  radio.connected = false;
  await openJob('serviceJob');
  await openTab('Photos');
  Camera.requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await press('Take photo');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeVisible();

  const picture = new File(Paths.cache, 'camera.jpg');
  picture.write(Buffer.from('4000x3000'));
  CameraView.commands.takePictureAsync.mockResolvedValueOnce({ uri: picture.uri });
  await press('Take photo');
  fireEvent(await screen.findByTestId('CameraView'), 'cameraReady');
  await press('Capture');
  const thumb = await screen.findByRole('button', { name: 'Pending' });
  const { uri } = (await within(thumb).findByLabelText(/^Photo \d+$/)).props.source;
  expect(atob(uri.split(',')[1])).toContain('2000x1500 jpeg 0.8');

  const huge = { uri: picture.uri, width: 20_000, height: 10_000 };
  launchImageLibraryAsync.mockResolvedValueOnce({ assets: [huge] });
  await press('From gallery');
  expect(await screen.findByText(/120 megapixels/)).toBeVisible();
});

test('a signature and its receipt work with no signal, and the background task sends them', async () => {
  radio.connected = false;
  await openJob('delivery');
  await press(/Capture Signature/);
  fireEvent.changeText(await screen.findByLabelText("Signer's name"), 'Ada Signer');
  await press('Accept');
  await screen.findByText(/^(Signature saved|Signed and delivered)/);
  if (screen.queryByText('OK')) await press('OK');

  printAsync.mockRejectedValueOnce(new Error('Printing is unavailable'));
  await press('Print Receipt');
  await press('Print');
  expect(await screen.findByText('No printer was found')).toBeVisible();
  const pdf = new File(Paths.cache, 'made.pdf');
  pdf.write(Buffer.from('%PDF'));
  printToFileAsync.mockResolvedValueOnce({ uri: pdf.uri });
  await press('Share PDF');
  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toMatch(/Receipt-.+\.pdf$/));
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

test('tracking that has lost its permission turns itself off and says why', async () => {
  Location.getBackgroundPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await open('Settings');
  expect(await screen.findByText(/^Tracking needs location in the background/)).toBeVisible();
  await press('Cancel');
  await waitFor(async () => expect(await Location.hasStartedLocationUpdatesAsync()).toBe(false));

  fireEvent.press(screen.getByText('Share my location'));
  await press('Turn on');
  await waitFor(async () => expect(await Location.hasStartedLocationUpdatesAsync()).toBe(true));
});

test('Find Engineers lists field staff, and signing out stops the tracking', async () => {
  await open('Find Engineers');
  const rows = await screen.findAllByTestId('staff-row');
  expect(rows).toHaveLength((await read(cachedPositions)).positions.length);
  // Android's map would crash without a key, and this build has none.
  expect(screen.UNSAFE_queryAllByType('Marker')).toHaveLength(
    Platform.OS === 'ios' ? rows.length : 0,
  );

  await engine.getSession().syncNow();
  await chooseFromMenu('Sign out');
  await screen.findByText('Sign out?');
  await press('Sign out');
  expect(await screen.findByLabelText('Server address')).toHaveDisplayValue(server.url);
  expect(await Location.hasStartedLocationUpdatesAsync()).toBe(false);
});
