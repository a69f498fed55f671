import * as z from 'zod';
import { CATEGORIES, STATUSES } from './enums.js';
import { COVERAGE_BOUNDS } from './geo.js';

export const MAX_COMMENT_LENGTH = 500;
export const DUPLICATE_RADIUS_METERS = 50;

// Control characters other than tab and line breaks, and unpaired surrogates.
const UNSTORABLE_CHARACTER = /[^\P{Cc}\t\n\r]|\p{Cs}/u;
const OUTSIDE_COVERAGE_MESSAGE = 'Place the pin in the United States or Canada.';

/** Counts code points, so that an emoji is one character. */
export function countCharacters(text) {
  return [...text].length;
}

function createTextSchema(label, minLength, maxLength) {
  const lengthMessage =
    minLength > 0
      ? `The ${label} needs ${minLength} to ${maxLength} characters.`
      : `The ${label} can have up to ${maxLength} characters.`;
  return z
    .string(lengthMessage)
    .trim()
    .refine((text) => countCharacters(text) >= minLength, lengthMessage)
    .refine((text) => countCharacters(text) <= maxLength, lengthMessage)
    .refine(
      (text) => !UNSTORABLE_CHARACTER.test(text),
      `The ${label} has a character that can’t be saved. Please retype it.`,
    );
}

const collapseWhitespace = (text) => text.replace(/\s+/g, ' ');

function createCoordinateSchema(min, max) {
  return z
    .number(OUTSIDE_COVERAGE_MESSAGE)
    .min(min, OUTSIDE_COVERAGE_MESSAGE)
    .max(max, OUTSIDE_COVERAGE_MESSAGE);
}

/** The body of `POST /submissions`. The form and the server show these messages to travellers. */
export const submissionSchema = z
  .object(
    {
      id: z.uuid('This report has no valid id.').toLowerCase(),
      kind: z.enum(['new', 'correction'], 'A report is a new location or a correction.'),
      locationId: createTextSchema('location id', 1, 200).nullable().default(null),
      name: createTextSchema('name', 2, 80).transform(collapseWhitespace),
      category: z.enum(CATEGORIES, 'Choose a category.'),
      status: z.enum(STATUSES, 'Choose an overnight status.'),
      lat: createCoordinateSchema(COVERAGE_BOUNDS.south, COVERAGE_BOUNDS.north),
      lon: createCoordinateSchema(COVERAGE_BOUNDS.west, COVERAGE_BOUNDS.east),
      address: createTextSchema('address', 0, 200).transform(collapseWhitespace).default(''),
      comment: createTextSchema('comment', 0, MAX_COMMENT_LENGTH).default(''),
      createdAt: z.iso.datetime({ offset: true, error: 'This report has no valid date.' }),
    },
    'This report could not be read.',
  )
  .refine(({ kind, locationId }) => (kind === 'correction') === (locationId !== null), {
    path: ['locationId'],
    message: 'A correction must name its location, and a new location must not.',
  })
  .refine(({ kind, status, comment }) => kind === 'new' || status !== 'unknown' || comment !== '', {
    path: ['comment'],
    message: 'Choose Allowed or Not allowed, or write a comment.',
  });

/** The published comment keeps the submission's id, which is how a phone recognizes its own. */
export function convertSubmissionToComment({ id, locationId, comment, status, createdAt }) {
  return {
    id,
    locationId,
    text: comment,
    status: status === 'unknown' ? null : status,
    // `createdAt` carries the phone's UTC offset, so this is the traveller's local month.
    month: createdAt.slice(0, 7),
    source: '',
  };
}
