import assert from 'node:assert/strict';
import { test } from 'node:test';
import { convertSubmissionToComment, submissionSchema } from '@nightlot/domain/submission.js';
import { createSubmission } from '../../support/fictionalData.js';

function findInvalidFields(overrides) {
  const { error } = submissionSchema.safeParse(createSubmission(overrides));
  return error?.issues.map(({ path }) => path[0]) ?? [];
}

const VALID_CASES = {
  'a name of 2 characters': { name: 'Ab' },
  'a name of 80 characters': { name: 'a'.repeat(80) },
  'a comment of 500 emoji': { comment: '🚐'.repeat(500) },
  'a comment with line breaks': { comment: 'Quiet.\r\nLevel.' },
  'the south-west corner': { lat: 14, lon: -170 },
  'the north-east corner': { lat: 84, lon: -50 },
  'a new location with no status': { kind: 'new', locationId: null, status: 'unknown' },
};
for (const [description, overrides] of Object.entries(VALID_CASES)) {
  test(`accepts ${description}`, () => assert.deepEqual(findInvalidFields(overrides), []));
}

const INVALID_CASES = [
  ['a padded name of 1 character', 'name', { name: '  A ' }],
  ['a name of 81 characters', 'name', { name: 'a'.repeat(81) }],
  ['a comment of 501 characters', 'comment', { comment: 'a'.repeat(501) }],
  ['a NUL', 'comment', { comment: 'a\0b' }],
  ['an unpaired surrogate', 'address', { address: 'a\ud83d' }],
  ['a latitude south of the box', 'lat', { lat: 13.99 }],
  ['a longitude east of the box', 'lon', { lon: -49.99 }],
  ['a correction with no location', 'locationId', { locationId: null }],
  ['a correction with no status and no comment', 'comment', { status: 'unknown' }],
];
for (const [description, field, overrides] of INVALID_CASES) {
  test(`rejects ${description}`, () => assert.deepEqual(findInvalidFields(overrides), [field]));
}

test('a comment has the traveller’s local month', () => {
  const submission = createSubmission({ createdAt: '2026-07-31T23:00:00.000-07:00' });
  assert.equal(convertSubmissionToComment(submission).month, '2026-07');
});
