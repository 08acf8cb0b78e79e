import { describe, expect, test } from 'vitest';
import { FILE_KINDS } from './fileKinds';
import { gatherJobs } from './jobRows';
import { readSheet } from './sheet';

const read = (file, kind = 'parts', map = []) =>
  readSheet(Buffer.from(file), FILE_KINDS[kind], { currency: 'GBP', timeZone: 'UTC' }, map);
const valuesOf = (...args) => read(...args).rows.map((row) => row.values);

const CLEAN = 'code,description,price\n007,"Pump, with\nclip",£12.50\n';

describe('a file as offices save it', () => {
  test.each([
    ['UTF-8 with one sign beyond ASCII', CLEAN],
    ['UTF-8 with a byte order mark', `\uFEFF${CLEAN}`],
    ['UTF-16', Buffer.from(`\uFEFF${CLEAN}`, 'utf16le')],
    ['Windows-1252', Buffer.from(CLEAN, 'latin1')],
    ['Windows line ends', CLEAN.replaceAll('\n', '\r\n')],
    ['semicolons', 'sep=;\ncode;description;price\n007;"Pump, with\nclip";12,50'],
    ['tabs', 'code\tdescription\tprice\n007\t"Pump, with\nclip"\t12.5'],
    [
      'a title and gaps',
      'Parts, by code,,\n,,\nCODE, Description ,Price (£)\n\n007,"Pump, with\nclip",12.50\n,,',
    ],
    ['more columns', 'Bin,price,code,description,\nA4,12.50,007,"Pump, with\nclip",\n'],
    ['a header on each page', `${CLEAN}code,description,price\n`],
  ])('reads like a clean one: %s', (_, file) => {
    expect(valuesOf(file)).toEqual([{ code: '007', description: 'Pump, with\nclip', price: 1250 }]);
  });

  test('--map names a column, and outranks one that is headed with the field', () => {
    const map = [
      ['Part No.', 'code'],
      ['retail', 'price'],
    ];
    expect(valuesOf('Part No.,price,Retail\nA,1.00,2.00', 'parts', map)).toEqual([
      { code: 'A', price: 200 },
    ]);
  });

  test('address columns add up to the address', () => {
    const file = 'ref,Address 1,Address 2,Address 3\nC1,"Flat 2\n9 Mill Lane",,Leeds';
    expect(valuesOf(file, 'customers')[0].addressLines).toEqual(['Flat 2', '9 Mill Lane', 'Leeds']);
  });

  test.each([
    [`Title\n\n${CLEAN}008,Seal,lots`, 'Line 6, column price: "lots" is not an amount.'],
    ['code,description,price\n007,Pump,12,50', 'Line 2: it has more values than the header'],
    ['code,description\n007,"Pump\n008,Seal\n', 'Line 2: a quote is not closed'],
    ['Part No.,price\n007,1.00', /no column for code.*"Part No.".*--map/],
    ['code,Price,price\n007,1.00,2.00', '"Price" and "price" both mean price'],
    ['PK\x03\x04', 'Save its sheet as CSV'],
    ['\n\n', 'The file is empty'],
  ])('is refused with the cause: %j', (file, message) => {
    expect(() => read(file)).toThrow(message);
  });
});

describe('a jobs file', () => {
  const HEADER = 'number,type,assignee,product,qty,serialRequired,deposit\n';
  const jobsOf = (rows) => gatherJobs(read(HEADER + rows, 'jobs')).map((job) => job.values);

  test('gathers the rows of a job wherever they are, and counts its deposit once', () => {
    const rows = 'D1,Delivery,dee,WM,1,yes,50\nS1,Service Job,sam,WM,,no,0\nD1,,,WM,2,,50.00';
    expect(jobsOf(rows)).toEqual([
      {
        number: 'D1',
        type: 'delivery',
        assignee: 'dee',
        lines: [
          { ref: 'WM', product: 'WM', qty: 1, serialRequired: true },
          { ref: 'WM#2', product: 'WM', qty: 2 },
        ],
        payments: [{ ref: 'deposit', amount: 5000, method: 'card' }],
      },
      { number: 'S1', type: 'serviceJob', assignee: 'sam', product: 'WM' },
    ]);
  });

  test('is refused when the rows of a job disagree', () => {
    expect(() => jobsOf('D1,Delivery,dee,WM,1,,50\nD1,Delivery,dee,TD,1,,20')).toThrow(
      'Line 3, column deposit: differs from an earlier row',
    );
  });
});

test('address columns are joined by their numbers, wherever they stand', () => {
  const [customer] = valuesOf('Address 2,Ref,Address 1\nLeeds,C1,1 Mill Lane', 'customers');

  expect(customer.addressLines).toEqual(['1 Mill Lane', 'Leeds']);
});
