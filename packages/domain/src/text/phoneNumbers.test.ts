import { expect, test } from 'vitest';
import { splitAtPhoneNumbers } from './phoneNumbers';

test.each([
  ['Ring 0113 496 0123 first, or 07700 900123.', ['01134960123', '07700900123']],
  ['+44 (0)113 496 0123', ['+441134960123']],
  ['Tel:(212) 555-0123', ['2125550123']],
  ['06.12.34.56.78', ['0612345678']],
  ['07700 900123 9am to 5pm', ['07700900123']],
  ['07700 900123 10:30', ['07700900123']],
  ['Home 01134960123\n07700900123', ['01134960123', '07700900123']],
  ['٠٥٠ ١٢٣ ٤٥٦٧', ['0501234567']],
  ['Key safe 4471. Away until 2027-01-31, in 09.00-17.30. Serial SN-12345678', []],
])('%j has the numbers %j', (note, numbers) => {
  const pieces = splitAtPhoneNumbers(note);
  expect(pieces.flatMap(({ dial }) => dial ?? [])).toEqual(numbers);
  expect(pieces.map(({ text }) => text).join('')).toBe(note);
});
