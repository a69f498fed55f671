import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import {
  describeCommentSource,
  describeStatusWithCaveats,
} from '../../../src/features/directory/statusText.js';
import { createMapsUrl, fillUrlTemplate } from '../../../src/features/handoffs/handoffUrls.js';
import {
  formatTemperature,
  formatWeekday,
  formatWind,
} from '../../../src/features/weather/weatherText.js';
import { formatDistance, formatDuration } from '../../../src/utils/formatters.js';
import { assertProperty } from '../../support/assertProperty.js';
import { createLocation } from '../../support/fictionalData.js';

// West of UTC, a date parsed as UTC midnight would show the day before.
process.env.TZ = 'America/Anchorage';

test('a status names its month and its caveats', () => {
  const location = { status: 'allowed', lastVerified: '2024-06', isOld: true, isMixed: true };
  assert.equal(
    describeStatusWithCaveats(location),
    'Reported allowed · Jun 2024 · old report · mixed reports',
  );
});

test('a summary names the site that it came from', () => {
  assert.equal(
    describeCommentSource({ source: 'https://www.example.com/a?b' }),
    'Summary of a report on example.com',
  );
});

test('a distance has one decimal below ten units', () => {
  const distances = [
    formatDistance(700, 'mi'),
    formatDistance(1609.344, 'km'),
    formatDistance(2e6, 'mi'),
  ];
  assert.deepEqual(distances, ['0.4 mi', '1.6 km', '1,243 mi']);
});

test('a duration that rounds up to an hour has no 60 minutes', () =>
  assert.equal(formatDuration(7190), '2 h 0 min'));

test('a temperature follows the distance units', () => {
  assert.deepEqual([formatTemperature(0, 'mi'), formatTemperature(-0.2, 'km')], ['32°F', '0°C']);
});

test('a missing reading is a dash', () => {
  assert.deepEqual(
    [formatTemperature(null, 'mi'), formatWind({ windSpeedKmh: null }, 'mi')],
    ['–', '–'],
  );
});

test('a forecast day keeps its own weekday', () =>
  assert.equal(formatWeekday('2027-01-08'), 'Friday'));

test('parentheses in a name do not end a geo: label', () => {
  assert.equal(
    createMapsUrl(createLocation({ name: 'A (B) & C' }), 'android'),
    'geo:0,0?q=40,-100(A%20%28B%29%20%26%20C)',
  );
});

test('any name stays one query parameter', () => {
  assertProperty(
    fc.property(fc.string(), (name) => {
      const url = new URL(
        fillUrlTemplate('https://search.example/?q={name}', createLocation({ name })),
      );
      assert.deepEqual([...url.searchParams], [['q', name]]);
    }),
  );
});
