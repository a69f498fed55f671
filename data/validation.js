/** A fault in the input that a maintainer can fix. Commands print it without a stack trace. */
export class DataError extends Error {}

/** Parses `row` with a zod `schema`, or throws a DataError that starts with `origin`. */
export function parseRow(schema, row, origin) {
  const result = schema.safeParse(row);
  if (result.success) return result.data;
  const causes = result.error.issues.map(
    ({ path: [field], message }) => `${field} ${JSON.stringify(row[field])} ${message}`,
  );
  throw new DataError(`${origin}: ${causes.join('; ')}`);
}

/** Throws a DataError if two of `entries`, each `{ origin, record }`, have the same `record.id`. */
export function assertUniqueIds(entries, describeRecord = ({ id }) => `id "${id}"`) {
  const originsById = new Map();
  for (const { origin, record } of entries) {
    if (originsById.has(record.id)) {
      throw new DataError(
        `${origin}: ${describeRecord(record)} duplicates ${originsById.get(record.id)}`,
      );
    }
    originsById.set(record.id, origin);
  }
}
