// Readers for the two tables that maintainers edit: stops.csv and reports.csv.
import { hash } from 'node:crypto';
import * as z from 'zod';
import { REPORTED_STATUSES } from '@nightlot/domain/enums.js';
import { locationSchema } from '@nightlot/domain/location.js';
import { MONTH_PATTERN } from '@nightlot/domain/status.js';
import { normalizeEnumValue, parseLocations } from './parseLocation.js';
import { readCsv } from './readCsv.js';
import { assertUniqueIds, parseRow } from './validation.js';

export function readStops(filePath) {
  return parseLocations(readCsv(filePath, Object.keys(locationSchema.shape)));
}

function createReportSchema(locationIds) {
  const currentMonth = new Date().toISOString().slice(0, 7);
  return z.object({
    locationId: z.string().refine((id) => locationIds.has(id), 'has no row in stops.csv'),
    status: z
      .enum(REPORTED_STATUSES, `must be ${REPORTED_STATUSES.join(', ')} or empty`)
      .nullable(),
    month: z
      .string()
      .regex(MONTH_PATTERN, { error: 'must be YYYY-MM; format the column as text', abort: true })
      .refine((month) => month <= currentMonth, 'is in the future'),
    text: z.string(),
    source: z.union([z.literal(''), z.httpUrl('must be empty or an http(s) URL')]),
  });
}

/** A spreadsheet turns a month into a date. Only the year-first forms are unambiguous. */
function normalizeMonth(text) {
  const parts = /^(\d{4})[-/](\d{1,2})([-/]\d{1,2}([T ][\d:]+)?)?$/.exec(text);
  return parts ? `${parts[1]}-${parts[2].padStart(2, '0')}` : text;
}

/** The id leaves out a sourced report's text, so that rewording a summary keeps its id. */
function createCommentId({ locationId, month, status, source, text }) {
  const identity = JSON.stringify([locationId, month, status, source || text]);
  return `report-${hash('sha256', identity).slice(0, 12)}`;
}

/** Reads reports as comments. Each must name one of `locationIds`, a Set. */
export function readReports(filePath, locationIds) {
  const schema = createReportSchema(locationIds);
  const entries = readCsv(filePath, Object.keys(schema.shape)).map(({ origin, row }) => {
    const normalizedRow = {
      ...row,
      status: normalizeEnumValue(row.status) || null,
      month: normalizeMonth(row.month),
    };
    const report = parseRow(schema, normalizedRow, origin);
    return { origin, record: { id: createCommentId(report), ...report } };
  });
  assertUniqueIds(entries, () => 'the report');
  return entries.map(({ record }) => record);
}
