import dayjs from 'dayjs';
import { readVisitForm } from './visitForm';

const read = (start, end, mayGoOn = false) =>
  readVisitForm({ day: '2027-01-12', start, end }, mayGoOn);
const shown = ({ times }) =>
  [times.startedAt, times.endedAt].map((at) => at && dayjs(at).format('D HH:mm'));

it('reads the times of a visit as people type them', () => {
  expect(shown(read('930', '1015'))).toEqual(['12 09:30', '12 10:15']);
  expect(shown(read('12', '2.15pm'))).toEqual(['12 12:00', '12 14:15']);
  expect(shown(read('23:30', '1'))).toEqual(['12 23:30', '13 01:00']);
  expect(shown(read('٠٩:٣٠', '', true))).toEqual(['12 09:30', null]);
  for (const end of ['', '24:00', '10:60', '13pm', '9:00', '8']) {
    expect(Object.keys(read('9', end))).toEqual(['endError']);
  }
});
