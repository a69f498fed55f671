import assert from 'node:assert/strict';
import { test } from 'node:test';
import { readReports, readStops } from '@nightlot/data/readTables.js';
import { createLocation } from '../../support/fictionalData.js';
import { createTemporaryFile } from '../../support/temporaryFiles.js';

const HEADER = 'id,name,category,lat,lon,address,city,region,postalCode,country,phone';
const ROW =
  'example-us-1,Café Mart,discount_store,42.5,-72.25,1 Sample Road,Testville,MA,01000,US,+1 555-555-0100';
const STOPS = `${HEADER}\n${ROW}\n`;
const EXPECTED_STOP = createLocation({
  name: 'Café Mart',
  lat: 42.5,
  lon: -72.25,
  region: 'MA',
  postalCode: '01000',
});

const readStopsFrom = (contents) => readStops(createTemporaryFile('stops.csv', contents));
const readReportsFrom = (...rows) =>
  readReports(
    createTemporaryFile('reports.csv', ['locationId,status,month,text,source', ...rows].join('\n')),
    new Set(['example-us-1']),
  );

const EQUIVALENT_FILES = {
  'no changes': STOPS,
  'a BOM': `\ufeff${STOPS}`,
  'CRLF line ends': STOPS.replaceAll('\n', '\r\n'),
  'semicolons and decimal commas': STOPS.replaceAll(',', ';').replaceAll('.', ','),
  'UTF-16 and tabs': Buffer.from(`\ufeff${STOPS.replaceAll(',', '\t')}`, 'utf16le'),
  'an upper-case header': `${HEADER.toUpperCase()}\n${ROW}`,
  'blank rows': `\n${HEADER}\n,,,,,,,,,,\n\n${ROW}\n  \n`,
  'a coordinate with an exponent': STOPS.replace('42.5', '4.25E+01'),
  'a title row': `Our stops\n${STOPS}`,
  'a ZIP code without its leading zero': STOPS.replace('01000', '1000'),
  'a typed phone number': STOPS.replace('+1 555-555-0100', '(555) 555 0100'),
  'a typed category': STOPS.replace('discount_store', 'Discount store'),
};
for (const [description, contents] of Object.entries(EQUIVALENT_FILES)) {
  test(`stops.csv with ${description} reads the same`, () =>
    assert.deepEqual(readStopsFrom(contents), [EXPECTED_STOP]));
}

const INVALID_FILES = [
  ['an empty latitude', STOPS.replace('42.5', ''), /^stops.csv:2: lat "" must be a number/],
  ['a missing minus sign', STOPS.replace('-72', '72'), /^stops.csv:2: lon 72.25 must be/],
  [
    'a missing column',
    STOPS.replace('category', 'kind'),
    /^stops.csv:1: the header lacks category$/,
  ],
  [
    'an unquoted comma',
    STOPS.replace('1 Sample', '1, Sample'),
    /^stops.csv:2: the row has 12 cells/,
  ],
  ['a repeated id', `${STOPS}\n${ROW}`, /^stops.csv:4: id "example-us-1" duplicates stops.csv:2$/],
  ['an unclosed quote', `${STOPS}"x,y\n`, /^stops.csv:3: a quoted cell is malformed/],
  ['Latin-1 text', Buffer.from(STOPS, 'latin1'), /^stops.csv:2: the text is not UTF-8/],
  ['a region of the other country', STOPS.replace(',MA,', ',ON,'), /^stops.csv:2: country "US"/],
  [
    'a bad row after a cell of two lines',
    `${STOPS.replace('1 Sample Road', '"1\r\nRoad"')}x`,
    /^stops.csv:4: /,
  ],
];
for (const [description, contents, message] of INVALID_FILES) {
  test(`stops.csv with ${description} names the line and cause`, () =>
    assert.throws(() => readStopsFrom(contents), { message }));
}

test('a month that a spreadsheet saved as an ISO date reads as that month', () => {
  assert.deepEqual(
    readReportsFrom('example-us-1,Not allowed,2024-06-01,,'),
    readReportsFrom('example-us-1,not_allowed,2024-06,,'),
  );
});

test('rewording a sourced report keeps its id', () => {
  const readId = (text) =>
    readReportsFrom(`example-us-1,allowed,2024-06,${text},https://example.com/a`)[0].id;
  assert.equal(readId('Stayed.'), readId('Slept here.'));
});

const INVALID_REPORTS = [
  [
    'an unclosed quote before another quoted cell',
    'example-us-1,allowed,2024-05,"Stayed,\nexample-us-1,not_allowed,2024-06,"Signs",',
    /^reports.csv:2: a quoted cell is malformed/,
  ],
  [
    'an ambiguous month',
    'example-us-1,allowed,06/01/2024,,',
    /^reports.csv:2: month .* must be YYYY-MM/,
  ],
  ['a future month', 'example-us-1,allowed,2999-01,,', /^reports.csv:2: month .* is in the future/],
  [
    'an unknown location',
    'example-us-2,allowed,2024-06,,',
    /^reports.csv:2: locationId .* has no row/,
  ],
  ['an unknown status', 'example-us-1,maybe,2024-06,,', /^reports.csv:2: status "maybe"/],
  [
    'a source that is no URL',
    'example-us-1,allowed,2024-06,,a friend',
    /^reports.csv:2: source .* URL/,
  ],
];
for (const [description, row, message] of INVALID_REPORTS) {
  test(`a report with ${description} names the line and cause`, () =>
    assert.throws(() => readReportsFrom(row), { message }));
}
