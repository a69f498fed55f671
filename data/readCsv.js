import { readFileSync } from 'node:fs';
import path from 'node:path';
import { CsvError, parse } from 'csv-parse/sync';
import { DataError } from './validation.js';

const DELIMITERS = [',', ';', '\t', '|'];
const MAX_HEADER_LINE = 10;
const PARSE_OPTIONS = {
  bom: true,
  trim: true,
  relax_column_count: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const normalizeColumnName = (name) => name.toLowerCase().replace(/[\s_-]/g, '');

/** Returns `{ line, cells }` per record. `line` is where the record starts. */
function parseRecords(bytes, options) {
  const records = [];
  let line = 1;
  const collectRecord = (cells) => {
    records.push({ line, cells });
    line += cells.join('').split(/\r\n|\n|\r/).length;
  };
  try {
    parse(bytes, { ...PARSE_OPTIONS, ...options, on_record: collectRecord });
    return { records };
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    return { records, syntaxError: { line, code: error.code } };
  }
}

/** The header is the record near the top that names most of `columns`, under any delimiter. */
function findHeader(bytes, columns) {
  let header = { line: 1, missingColumns: columns };
  for (const delimiter of DELIMITERS) {
    const { records } = parseRecords(bytes, { delimiter, to_line: MAX_HEADER_LINE });
    for (const { line, cells } of records) {
      const names = cells.map(normalizeColumnName);
      const missingColumns = columns.filter((name) => !names.includes(normalizeColumnName(name)));
      if (missingColumns.length < header.missingColumns.length) {
        header = { line, delimiter, names, missingColumns };
      }
    }
  }
  return header;
}

function findColumnIndex(headerNames, column, origin) {
  const name = normalizeColumnName(column);
  if (headerNames.indexOf(name) !== headerNames.lastIndexOf(name)) {
    throw new DataError(`${origin}: the header has the column ${column} twice`);
  }
  return headerNames.indexOf(name);
}

function assertReadableCells(cells, columnCount, origin) {
  if (cells.length < columnCount || cells.slice(columnCount).some(Boolean)) {
    throw new DataError(
      `${origin}: the row has ${cells.length} cells, but the header has ${columnCount}`,
    );
  }
  if (cells.some((cell) => cell.includes('\ufffd') || cell.includes('\0'))) {
    throw new DataError(`${origin}: the text is not UTF-8; save the file as "CSV UTF-8"`);
  }
}

/**
 * Reads `columns` from the CSV file at `filePath`, as a spreadsheet may have saved it.
 * Returns `{ origin, row }` per non-blank row, where `origin` is "file:line".
 */
export function readCsv(filePath, columns) {
  const formatOrigin = (line) => `${path.basename(filePath)}:${line}`;
  const bytes = readFileSync(filePath);
  const header = findHeader(bytes, columns);
  const headerOrigin = formatOrigin(header.line);
  if (header.missingColumns.length > 0) {
    throw new DataError(`${headerOrigin}: the header lacks ${header.missingColumns.join(', ')}`);
  }
  const columnIndexes = columns.map((column) =>
    findColumnIndex(header.names, column, headerOrigin),
  );
  const columnCount = header.names.findLastIndex(Boolean) + 1;

  const { records, syntaxError } = parseRecords(bytes, { delimiter: header.delimiter });
  if (syntaxError) {
    throw new DataError(
      `${formatOrigin(syntaxError.line)}: a quoted cell is malformed (${syntaxError.code})`,
    );
  }
  return records
    .filter(({ line, cells }) => line > header.line && cells.some((cell) => cell.trim()))
    .map(({ line, cells }) => {
      const origin = formatOrigin(line);
      assertReadableCells(cells, columnCount, origin);
      const values = columnIndexes.map((index) => cells[index].replace(/\s+/g, ' ').trim());
      return {
        origin,
        row: Object.fromEntries(columns.map((name, i) => [name, values[i].normalize()])),
      };
    });
}
