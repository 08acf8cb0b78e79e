import { startDemoServer } from './jest/demoServer';
import radio from './jest/native/radio';

const PHOTO = Uint8Array.from({ length: 60_000 }, (_, index) => [0xff, 0xd8][index % 2]);

/** As the system launches the app for a task: in a new process, where nothing is ever drawn. */
function launch() {
  jest.resetModules();
  require('react-native').AppState.currentState = 'background';
  require('@/tasks/backgroundSync');
  const [[, runTask]] = require('expo-task-manager').defineTask.mock.calls;
  return { ...require('@/api/engine'), ...require('@field-service/sync'), runTask };
}

let server;
let app;
let job;

/** Saves with no signal, and then ends the app. */
async function leaveQueued(text) {
  const { engine, newId } = app;
  const session = await app.startEngine();
  await session.syncNow();
  radio.connected = false;
  const [photoId, jobId] = [newId(), job.id];
  const photo = { jobId, kind: 'photo', ...(await session.describeFile(PHOTO)) };
  await session.save(
    [
      { kind: 'addAttachment', id: newId(), entityId: photoId, payload: photo },
      { kind: 'addNote', id: newId(), entityId: newId(), payload: { jobId, text } },
    ],
    { files: { [photoId]: PHOTO } },
  );
  await engine.stop();
  radio.connected = true;
  app = launch();
  return async function atOffice() {
    const { history, attachments } = await server.officeJob(job.number);
    return {
      notes: history.filter((entry) => entry.text === text).length,
      hasPhoto: attachments.some(({ id, remoteKey }) => id === photoId && remoteKey),
    };
  };
}

const pauseTimers = () =>
  jest.useFakeTimers({ doNotFake: ['nextTick', 'queueMicrotask', 'setImmediate', 'Date'] });

beforeAll(async () => {
  server = await startDemoServer();
  app = launch();
  const session = await app.engine.signIn({ serverUrl: server.url, ...server.account('engineer') });
  await session.syncNow();
  [{ job }] = await session.read(app.searchJobs('', new Date().toISOString()));
});
afterEach(() => {
  jest.useRealTimers();
  radio.swallows = () => false;
});
afterAll(() => app.engine.stop().then(server.stop));

test('with no screen and no timer running, the background task empties the queue', async () => {
  const atOffice = await leaveQueued('Pumpe ersetzt, 48 € 👍 '.repeat(100).trim());
  pauseTimers();
  await app.runTask();
  jest.useRealTimers();
  expect(await atOffice()).toEqual({ notes: 1, hasPhoto: true });
  expect(radio.sent.some(({ headers }) => headers['content-encoding'] === 'gzip')).toBe(true);
});

test('a run that is out of time has sent the changes first, and leaves nothing under way', async () => {
  const atOffice = await leaveQueued('Before the photo');
  pauseTimers();
  const stalled = new Promise((resolve) => {
    radio.swallows = (url) => {
      // A slow start, so that the budget ends before the photo's own time-out.
      if (url.includes('/sync/changes')) jest.advanceTimersByTime(10_000);
      if (url.includes('/upload')) resolve();
      return url.includes('/upload');
    };
  });
  const run = app.runTask();
  await stalled;
  jest.advanceTimersByTime(15_000);
  await run;
  jest.useRealTimers();

  expect(radio.sent.findLast(({ url }) => url.includes('/upload')).signal.aborted).toBe(true);
  radio.swallows = () => false;
  expect(await atOffice()).toEqual({ notes: 1, hasPhoto: false });
  await app.runTask();
  expect(await atOffice()).toEqual({ notes: 1, hasPhoto: true });
});
