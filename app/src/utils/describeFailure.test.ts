import { NewerDataError, SyncFailure } from '@field-service/sync';
import { describeThrown } from './describeFailure';

test.each([
  [new SyncFailure('device', 'database or disk is full'), /free space/],
  [new SyncFailure('bug', 'no such table: jobs'), /went wrong in the app/],
  [new TypeError('undefined is not a function'), /went wrong in the app/],
  [new NewerDataError(), /Update the app/],
  [new SyncFailure('unreachable', 'Network Error'), /No connection/],
  [new SyncFailure('fault', 'It broke.', { code: 'internal' }), /office's system had a problem/],
])('%s is put down to its own cause', (error, advice) => {
  expect(describeThrown(error)).toMatch(advice);
});
