import { serviceJob } from '@field-service/server/testing';
import { lineChoices, SEARCH_RESULTS, searchJobs, searchParts } from '@field-service/sync';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { createWorld } from '../harness';

const part = (code, description) => ({ code, description, price: 100 });
const LOOKALIKES = Array.from({ length: 60 }, (_, index) => part(`A-${index}`, 'Clip for Z-7'));

let world, phone;
beforeAll(async () => {
  world = await createWorld();
  await world.office.import({
    customers: [
      {
        ref: 'ON',
        name: "Siobhán O'Neill",
        addressLines: ['4 Mill Lane', 'Otley'],
        postcode: 'LS7 3PD',
        phoneNote: 'Ring 0113 496 0123 first',
      },
      { ref: 'RU', name: 'Пётр D’Arcy-Groß', phoneNote: '+44 7700 900456' },
    ],
    jobs: [
      serviceJob('J-21', { customer: 'RU', itemDescription: 'Hob' }),
      serviceJob('J-2', { customer: 'ON', itemDescription: 'Washer, 8 kg', claimRef: 'BSH/77' }),
    ],
    spareParts: [
      part('C-002 643 11', 'Pump inlet'),
      part('H1', 'Hose 1.5 m'),
      part('H2', 'Hose 15 m, 100% rubber'),
      part('R1', 'Résistance ½"'),
      part('Z-7', 'Door'),
      ...LOOKALIKES,
    ],
    priceList: [
      { code: 'A', description: 'Second call-out', unitPrice: 100 },
      { code: 'CALL-OUT', description: 'Déplacement', unitPrice: 100 },
    ],
  });
  phone = await world.signedInPhone('engineer');
  await phone.sync();
});
afterAll(() => world.close());

const codes = (items) => items.map(({ code }) => code);
const partCodes = async (typed) => codes(await phone.session.read(searchParts(typed)));

test.each([
  ...[
    'O’Neill',
    'oneill',
    'siobhan',
    'SIOBHÁN',
    'LS73PD',
    '8kg',
    'O’Neill,Otley',
    '“oneill”',
    'bsh77',
  ].map((typed) => [typed, ['J-2']]),
  ...['01134960123', '496 0123', '+44 113 496 0123'].map((typed) => [typed, ['J-2']]),
  ...['петр', "d'arcy gross", '07700 900456'].map((typed) => [typed, ['J-21']]),
  ['J2', ['J-2', 'J-21']],
  ...['%', '_', '\\', 'oneill hob'].map((typed) => [typed, []]),
])('%j finds the jobs %j', async (typed, numbers) => {
  const found = await phone.session.read(searchJobs(typed, '2027-01-01T00:00:00Z'));
  expect(found.map(({ job }) => job.number)).toEqual(numbers);
});

test.each([
  ['C00264311', ['C-002 643 11']],
  ['ｃ００２-643', ['C-002 643 11']],
  ['resistance 1/2', ['R1']],
  ['hose 1.5m', ['H1']],
  ['100%', ['H2']],
  ['pin', []],
])('%j finds the parts %j', async (typed, expected) => {
  expect(await partCodes(typed)).toEqual(expected);
});

test('an exact code comes first, however many others match', async () => {
  const found = await partCodes('z7');
  expect(found).toHaveLength(SEARCH_RESULTS);
  expect(found[0]).toBe('Z-7');

  const listed = async (typed) => (await phone.session.read(lineChoices('charge', typed))).listed;
  expect(codes(await listed('callout'))).toEqual(['CALL-OUT', 'A', 'CALL']);
  expect(codes(await listed('deplacement'))).toEqual(['CALL-OUT']);
});

test('a renamed part is found by its new name only', async () => {
  for (const description of ['Égouttoir', 'Drainer']) {
    await world.office.import({ spareParts: [part('E1', description)] });
    await phone.sync();
  }
  expect(await partCodes('egouttoir')).toEqual([]);
  expect(await partCodes('drainer')).toEqual(['E1']);
});
