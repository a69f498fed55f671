import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { InvalidGpxError } from '../../../src/features/gpx/InvalidGpxError.js';
import { parseGpx } from '../../../src/features/gpx/parseGpx.js';
import { MAX_GPX_BYTES, readGpxFile } from '../../../src/features/gpx/readGpxFile.js';
import { findCorridorStops } from '../../../src/features/savedRoutes/findCorridorStops.js';
import { assertProperty } from '../../support/assertProperty.js';
import { createGpxText, generateTrack } from '../../support/fictionalData.js';
import { runToCompletion } from '../../support/runToCompletion.js';

const POINT_A = [40, -100];
const POINT_B = [41.5, -101];
const TAG_A = '<trkpt lat="40" lon="-100"/>';
const TAG_B = '<trkpt lat="41.5" lon="-101"></trkpt>';
const TRACK = `<trk><name>Café trip</name><trkseg>${TAG_A}${TAG_B}</trkseg></trk>`;
const ROUTE = '<rte><name>Planned</name><rtept lat="30" lon="-90"/></rte>';
const DOCUMENT = `<gpx>${TRACK}</gpx>`;

const parseText = (text) => runToCompletion(parseGpx(text));

function readContents(contents) {
  const bytes = new Uint8Array(Buffer.from(contents));
  return readGpxFile({ name: 'My file.GPX', size: bytes.length, readBytes: async () => bytes });
}

const EQUIVALENT_FILES = {
  'no namespace': DOCUMENT,
  'a BOM': `\ufeff${DOCUMENT}`,
  'UTF-16': Buffer.from(`\ufeff${DOCUMENT}`, 'utf16le'),
  'declared Latin-1': Buffer.from(
    `<?xml version="1.0" encoding="ISO-8859-1"?>${DOCUMENT}`,
    'latin1',
  ),
  'prefixed tags': DOCUMENT.replace(/<(\/?)/g, '<$1g:'),
  'single quotes': DOCUMENT.replaceAll('"', "'"),
  'lon before lat': DOCUMENT.replace('lat="40" lon="-100"', 'lon="-100"\r\n lat = " 40 "'),
  'a decimal comma': DOCUMENT.replace('41.5', '41,5'),
  'CDATA in the name': DOCUMENT.replace('Café', '<![CDATA[Café]]>'),
  'an entity in the name': DOCUMENT.replace('é', '&#xe9;'),
  'a point in a comment': DOCUMENT.replace(TAG_A, `${TAG_A}<!-- ${TAG_A} -->`),
  'a point in CDATA': DOCUMENT.replace(TAG_A, `${TAG_A}<desc><![CDATA[${TAG_A}]]></desc>`),
  'a route of the same trip': `<gpx>${ROUTE}${TRACK}</gpx>`,
  'an author and a waypoint': `<gpx><metadata><author><name>X</name></author></metadata><wpt lat="1" lon="1"><name>Y</name></wpt>${TRACK}</gpx>`,
};
for (const [description, contents] of Object.entries(EQUIVALENT_FILES)) {
  test(`a file with ${description} gives the same route`, async () => {
    const { name, pieces } = await readContents(contents);
    assert.deepEqual({ name, pieces }, { name: 'Café trip', pieces: [[POINT_A, POINT_B]] });
  });
}

const REFUSED_FILES = [
  ['plain text', 'Dear diary', 'not_gpx'],
  ['an empty file', '', 'not_gpx'],
  ['KML', '<kml><name>A</name></kml>', 'not_gpx'],
  ['only waypoints', '<gpx><wpt lat="1" lon="1"/></gpx>', 'only_waypoints'],
  ['an empty segment', '<gpx><trk><trkseg/></trk></gpx>', 'no_points'],
  ['a file that is cut short', DOCUMENT.slice(0, -20), 'truncated'],
  ['an unclosed comment', `<gpx>${TRACK}<!-- </gpx>`, 'truncated'],
];
for (const [description, contents, reason] of REFUSED_FILES) {
  test(`${description} is refused as ${reason}`, () =>
    assert.rejects(readContents(contents), { reason }));
}

test('a file over 10 MB is refused before it is read', async () => {
  const file = { size: MAX_GPX_BYTES + 1, readBytes: () => assert.fail('The file was read') };
  await assert.rejects(readGpxFile(file), { reason: 'too_large' });
});

test('segments stay separate pieces', () => {
  assert.deepEqual(parseText(DOCUMENT.replace(TAG_A, `${TAG_A}</trkseg><trkseg>`)).pieces, [
    [POINT_A],
    [POINT_B],
  ]);
});

test('a route includes Garmin’s road points', () => {
  const text =
    '<gpx><rte><rtept lat="40" lon="-100"><extensions><gpxx:rpt lat="41.5" lon="-101"/></extensions></rtept></rte></gpx>';
  assert.deepEqual(parseText(text).pieces, [[POINT_A, POINT_B]]);
});

test('the document’s name comes before the track’s', () => {
  assert.equal(
    parseText(`<gpx><metadata><name>A &amp; B</name></metadata>${TRACK}</gpx>`).name,
    'A & B',
  );
});

test('a document with no name takes the file’s', async () => {
  assert.equal((await readContents(DOCUMENT.replace('Café trip', ' '))).name, 'My file');
});

for (const attributes of [
  '',
  'lat="40"',
  'lat="" lon=""',
  'lat="91" lon="1"',
  'lat="4O" lon="1"',
  'lat="0" lon="0"',
]) {
  test(`a point with [${attributes}] is left out and counted`, () => {
    const { pieces, skippedPointCount } = parseText(
      DOCUMENT.replace(TAG_A, `<trkpt ${attributes}/>`),
    );
    assert.deepEqual({ pieces, skippedPointCount }, { pieces: [[POINT_B]], skippedPointCount: 1 });
  });
}

test('a track of 60,000 points is simplified to 20,000 or fewer, keeping its ends and shape', async () => {
  const track = generateTrack(60_000, 1);
  const { pieces, pointCount, originalPointCount } = await readContents(createGpxText(track));
  assert.ok(pointCount <= 20_000 && originalPointCount === 60_000);
  assert.deepEqual([pieces[0][0], pieces[0].at(-1)], [track[0], track.at(-1)]);
  const locations = { lat: track.map(([lat]) => lat), lon: track.map(([, lon]) => lon) };
  assert.equal(findCorridorStops({ locations }, pieces, 0.05).length, track.length);
});

test('any mutation of a document gives valid points or a refusal', () => {
  const fragment = fc.oneof(
    fc.string(),
    fc.constantFrom(
      '<',
      '>',
      '"',
      '<!--',
      '-->',
      '<![CDATA[',
      ']]>',
      '&#x110000;',
      '</gpx>',
      '</trk>',
      '<name>',
      TAG_A,
      ROUTE,
    ),
  );
  const edit = fc.tuple(fc.nat(DOCUMENT.length), fc.nat(8), fragment);
  assertProperty(
    fc.property(fc.array(edit, { maxLength: 4 }), (edits) => {
      let text = DOCUMENT;
      for (const [start, length, inserted] of edits)
        text = text.slice(0, start) + inserted + text.slice(start + length);
      try {
        const points = parseText(text).pieces.flat();
        return points.every(
          ([lat, lon]) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180 && (lat !== 0 || lon !== 0),
        );
      } catch (error) {
        return error instanceof InvalidGpxError;
      }
    }),
    3000,
  );
});

// A quadratic scan of these 4 MB inputs would run for hours.
for (const unit of [
  '<',
  '<!--',
  '<![CDATA[',
  '<trkpt ',
  '<trkpt>',
  '<name>',
  '<name><!--',
  '<name><!-- -->',
  '<name><![CDATA[ ]]></name>',
  '<a',
  'a',
  ' lat="1',
]) {
  test(`repeating ${JSON.stringify(unit)} is scanned in one pass`, () => {
    assert.throws(
      () => parseText(`<gpx><${unit.repeat(4_000_000 / unit.length)}`),
      InvalidGpxError,
    );
  });
}

for (const unit of [' ', ' lat="1', ' lat ']) {
  test(`a point with ${JSON.stringify(unit)} repeated in its tag is scanned in one pass`, () => {
    assert.throws(
      () => parseText(`<gpx><trkpt${unit.repeat(4_000_000 / unit.length)}/></gpx>`),
      InvalidGpxError,
    );
  });
}
