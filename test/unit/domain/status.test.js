import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { deriveStatus, isOldReport } from '@nightlot/domain/status.js';
import { assertProperty } from '../../support/assertProperty.js';

const createAllowed = (month, extra) => ({ status: 'allowed', month, ...extra });
const createRefusal = (month, extra) => ({ status: 'not_allowed', month, ...extra });

test('a location with no report is unknown and has no month', () => {
  const { status, lastVerified } = deriveStatus([{ status: null, month: '2026-01' }]);
  assert.deepEqual({ status, lastVerified }, { status: 'unknown', lastVerified: '' });
});

test('the newest report decides, however many disagree', () => {
  assert.deepEqual(
    deriveStatus([createRefusal('2020-01'), createAllowed('2024-06'), createRefusal('2021-01')]),
    {
      status: 'allowed',
      lastVerified: '2024-06',
      isOwnReport: false,
      isMixed: false,
      allowedCount: 1,
      notAllowedCount: 2,
    },
  );
});

test('a newer comment without a status does not refresh the month', () => {
  assert.equal(
    deriveStatus([createAllowed('2019-01'), { status: null, month: '2026-01' }]).lastVerified,
    '2019-01',
  );
});

test('a refusal wins within a month', () => {
  assert.equal(
    deriveStatus([createAllowed('2026-01'), createRefusal('2026-01')]).status,
    'not_allowed',
  );
});

test('an own report wins over a published refusal of the same month', () => {
  assert.equal(
    deriveStatus([createRefusal('2026-01'), createAllowed('2026-01', { isOwn: true })]).status,
    'allowed',
  );
});

test('a published report of a later month wins over an own report', () => {
  assert.equal(
    deriveStatus([createAllowed('2026-01', { isOwn: true }), createRefusal('2026-02')]).status,
    'not_allowed',
  );
});

test('reports are mixed when the opposite was reported at most 12 months before the newest', () => {
  assert.equal(deriveStatus([createAllowed('2026-01'), createRefusal('2025-01')]).isMixed, true);
  assert.equal(deriveStatus([createAllowed('2026-01'), createRefusal('2024-12')]).isMixed, false);
});

test('a report is old after 24 months', () => {
  assert.equal(isOldReport('2025-01', '2027-01'), false);
  assert.equal(isOldReport('2024-12', '2027-01'), true);
});

test('the order of published comments does not affect the result', () => {
  const comment = fc.record({
    status: fc.constantFrom('allowed', 'not_allowed', null),
    month: fc.constantFrom('2024-12', '2025-01', '2025-10', '2026-01'),
  });
  assertProperty(
    fc.property(fc.array(comment), (comments) => {
      assert.deepEqual(deriveStatus(comments.toReversed()), deriveStatus(comments));
    }),
  );
});
