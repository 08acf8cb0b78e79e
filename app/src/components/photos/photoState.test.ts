import { photoState } from './photoState';

test("another phone's photo is on its way for a day, judged by when the office was last heard", () => {
  const photo = {
    uploadState: null,
    remoteKey: null,
    authorId: 'tom',
    createdAt: '2027-01-12T09:00:00Z',
  };
  expect(photoState(photo, '2027-01-13T08:59:00Z')).toBe('elsewhere');
  expect(photoState(photo, '2027-01-13T09:01:00Z')).toBe('notReceived');
  expect(photoState({ ...photo, remoteKey: 'a.jpg' }, '2027-01-13T09:01:00Z')).toBe('done');
});
