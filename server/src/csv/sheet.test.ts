import { describe, expect, test } from 'vitest';
import { FILE_KINDS } from './fileKinds';
import { skippedHeadings } from './header';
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
    ['Teil,price\n007,1.00', /no column for code.*"Teil".*--map/],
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

describe('headings that offices commonly use', () => {
  test.each([
    [
      'customers',
      'Ref,Name,County,Address 1,Town,Postcode,Phone,Mobile\nC1,Ada,Yorks,1 Mill Lane,Leeds,LS1,0113 1,07700 2',
      {
        ref: 'C1',
        name: 'Ada',
        addressLines: ['1 Mill Lane', 'Leeds', 'Yorks'],
        postcode: 'LS1',
        phoneNote: '0113 1, 07700 2',
      },
      [],
    ],
    [
      'customers',
      'Surname,Account No,First Name\nOkafor,C1,Ada',
      { ref: 'C1', name: 'Ada Okafor' },
      [],
    ],
    [
      'customers',
      'Ref,Phone,Phone Note\nC1,0113 1,Side gate',
      { ref: 'C1', phoneNote: 'Side gate' },
      ['Phone'],
    ],
    [
      'customers',
      'Ref,Addr1,Addr2,Addr3,City\nC1,Flat 2,,Mill Lane,Leeds',
      { ref: 'C1', addressLines: ['Flat 2', 'Mill Lane', 'Leeds'] },
      [],
    ],
    // A town alone would replace a known customer's whole address.
    ['customers', 'Ref,Town\nC1,Leeds', { ref: 'C1' }, ['Town']],
    ['parts', 'SKU,Code,On Hand\nS,C,١٢', { code: 'C', stockQty: 12 }, ['SKU']],
    [
      'prices',
      'Code,Unit,Minimum\nLAB,Per hour,½',
      { code: 'LAB', unit: 'hour', minimumQuantity: 0.5 },
      [],
    ],
    [
      'jobs',
      'Job No,Date,Start,End\n7,31/01/2027,9.30,1pm',
      {
        number: '7',
        scheduledStart: '2027-01-31T09:30:00.000Z',
        scheduledEnd: '2027-01-31T13:00:00.000Z',
      },
      [],
    ],
    [
      'jobs',
      'Number,Date,Scheduled Start,Scheduled End\n7,01/02/2026,2027-01-31 9 am,',
      { number: '7', scheduledStart: '2027-01-31T09:00:00.000Z' },
      ['Date'],
    ],
  ])('%s: %j', (kind, file, values, skipped) => {
    expect(valuesOf(file, kind)).toEqual([values]);
    expect(skippedHeadings(read(file, kind).header)).toEqual(skipped);
  });
});

test('a cost is rounded, and three decimals are read only where its column shows that they are', () => {
  const costs = (...cells) =>
    valuesOf(['code;cost', ...cells.map((cell) => `A;${cell}`)].join('\n')).map(({ cost }) => cost);

  expect(costs('1.2345', '1.235', '0.005', '£1,250.9950')).toEqual([123, 124, 1, 125_100]);
  expect(() => costs('1.235', '12,50')).toThrow('could mean two amounts');
});
