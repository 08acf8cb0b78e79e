import '@/tasks/backgroundSync';
import '@/tasks/tracking';

import { cachedPositions, lastFix, queueCounts } from '@field-service/sync';
import { fireEvent, render, screen, waitFor, within } from '@testing-library/react-native';
import { Camera, CameraView } from 'expo-camera';
import { File, Paths } from 'expo-file-system';
import { launchImageLibraryAsync } from 'expo-image-picker';
import * as Location from 'expo-location';
import { printAsync, printToFileAsync } from 'expo-print';
import { shareAsync } from 'expo-sharing';
import { defineTask } from 'expo-task-manager';
import { PermissionsAndroid, Platform } from 'react-native';
import { engine } from '@/api/engine';
import App from './App';
import { startDemoServer } from './jest/demoServer';
import radio from './jest/native/radio';
import {
  chooseFromMenu,
  findJob,
  heading,
  open,
  openJob,
  openTab,
  press,
  read,
} from './jest/steps';

const tasks = Object.fromEntries(defineTask.mock.calls);

let server;
beforeAll(async () => (server = await startDemoServer()));
afterAll(() => engine.stop().then(server.stop));
beforeEach(() => void (radio.connected = true));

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

test("a note reaches a service job's history", async () => {
  await openJob(await findJob({ type: 'serviceJob', billTo: 'customer' }));
  await openTab('History');
  await press('Add Note');
  fireEvent.changeText(await screen.findByLabelText('Note'), 'Typed on a phone');
  await press(/^Save/);
  expect(await screen.findByText('Typed on a phone')).toBeVisible();
});

test("a refused camera is explained, and an allowed one's picture is shrunk and kept", async () => {
  radio.connected = false;
  await openJob(await findJob({ type: 'serviceJob', billTo: 'customer' }));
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
  await openJob(await findJob({ type: 'delivery', billTo: 'customer' }));
  await press(/Capture Signature/);
  fireEvent.changeText(await screen.findByLabelText("Signer's name"), 'Ada Signer');
  await press('Accept');
  await screen.findByText(/^(Signature saved|Signed and delivered)/);
  if (screen.queryByText('OK')) await press('OK');

  printAsync.mockRejectedValueOnce(new Error('Printing is unavailable'));
  await press('Print Receipt');
  expect(await screen.findByTestId('WebView')).toHaveProp('textZoom', 100);
  await press('Print');
  expect(await screen.findByText('No printer was found')).toBeVisible();
  const pdf = new File(Paths.cache, 'made.pdf');
  pdf.write(Buffer.from('%PDF'));
  printToFileAsync.mockResolvedValueOnce({ uri: pdf.uri });
  await press('Share PDF');
  await waitFor(() => expect(shareAsync.mock.lastCall?.[0]).toMatch(/Receipt-.+\.pdf$/));
  expect(printAsync.mock.calls[0][0].html).toMatch(/data:image\/jpeg.*Signed by Ada Signer/s);
  expect(printAsync.mock.calls[0][0]).toMatchObject({ width: 595, height: 842 });
  expect(printToFileAsync.mock.calls).toEqual(printAsync.mock.calls);
  expect(new File(shareAsync.mock.lastCall[0]).exists).toBe(true);

  screen.unmount();
  expect((await read(queueCounts)).waiting).toBeGreaterThanOrEqual(2);
  radio.connected = true;
  await tasks['field-service-sync']();
  expect(await read(queueCounts)).toMatchObject({ waiting: 0, needAttention: 0 });
});

test('tracking needs the background permission, and then keeps only the fixes that are due', async () => {
  const askAndroid = jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue('denied');
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(33);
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
  const asked = Platform.OS === 'android' ? [['android.permission.POST_NOTIFICATIONS']] : [];
  expect(askAndroid.mock.calls).toEqual(asked);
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
