import { queueCounts, searchJobs } from '@field-service/sync';
import { configure, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { strFromU8, unzipSync } from 'fflate';
import { engine, newId } from '@/api/engine';
import App from './App';
import { startDemoServer } from './jest/demoServer';
import radio from './jest/native/radio';

configure({ asyncUtilTimeout: 20_000 });

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));
const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
const fromMenu = async (item) =>
  fireEvent.press(await screen.findByLabelText(item, { includeHiddenElements: true }));

let server;
beforeAll(async () => (server = await startDemoServer()));
afterAll(() => engine.stop().then(server.stop));

test('unsent work can be shared as a file, and follows the server to a new address', async () => {
  // The engine runs on its own timers, so its updates cannot be wrapped in `act`.
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
  const { companyCode, password } = (await engine.health(server.url)).demo;
  const session = await engine.signIn({
    serverUrl: server.url,
    companyCode,
    username: 'engineer',
    password,
  });
  await session.syncNow();
  const [{ job }] = await session.read(searchJobs('', new Date().toISOString()));
  radio.connected = false;
  const payload = { jobId: job.id, text: 'Stranded' };
  await session.save([{ kind: 'addNote', id: newId(), entityId: newId(), payload }]);
  render(<App />);

  await fromMenu(/^Sync Queue/);
  await press('Save unsent work to a file');
  await press('OK');
  const shared = unzipSync(await new File(shareAsync.mock.calls[0][0]).bytes());
  expect(JSON.parse(strFromU8(shared['work.json'])).changes).toMatchObject([{ payload }]);

  const newAddress = server.url.replace('127.0.0.1', 'localhost');
  await fromMenu('Settings');
  await press('Change server address');
  await type('Server address', newAddress);
  await type('Password', password);
  radio.connected = true;
  await press('Sign in');
  await waitFor(() => expect(engine.getSession().account.serverUrl).toBe(newAddress));
  await engine.getSession().syncNow();
  expect(engine.getSession().account.key).toBe(session.account.key);
  expect(await engine.getSession().read(queueCounts)).toMatchObject({ waiting: 0 });
  expect(await screen.findByText(/^Last synced/)).toBeVisible();
});
