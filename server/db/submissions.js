const SUBMISSION_COLUMNS = `id, kind, location_id AS "locationId", name, category, status, lat, lon,
  address, comment, created_at AS "createdAt"`;

// Rows are inserted in id order, so that two batches that share ids cannot deadlock.
const INSERT_SUBMISSIONS = `
  WITH accepted AS (
    SELECT * FROM json_to_recordset($1) AS incoming (
      id uuid, kind text, "locationId" text, name text, category text, status text,
      lat float8, lon float8, address text, comment text, "createdAt" text)
    WHERE "locationId" IS NULL OR (SELECT true FROM locations WHERE id = "locationId")
  ), inserted AS (
    INSERT INTO submissions
      (id, kind, location_id, name, category, status, lat, lon, address, comment, created_at)
    SELECT * FROM accepted ORDER BY id
    ON CONFLICT (id) DO NOTHING RETURNING id
  )
  SELECT id, "locationId", id IN (SELECT id FROM inserted) AS "isInserted" FROM accepted`;

/** Inserts in one statement. Returns 'stored', 'duplicate' or 'unknown_location' per submission. */
export async function insertSubmissions(client, submissions) {
  const { rows } = await client.query({
    name: 'insert-submissions',
    text: INSERT_SUBMISSIONS,
    values: [JSON.stringify(submissions)],
  });
  const knownLocationIds = new Set(rows.map(({ locationId }) => locationId));
  const insertedIds = new Set(rows.filter(({ isInserted }) => isInserted).map(({ id }) => id));
  return submissions.map(({ id, locationId }) => {
    if (!knownLocationIds.has(locationId)) return 'unknown_location';
    const isFirstWithInsertedId = insertedIds.delete(id);
    return isFirstWithInsertedId ? 'stored' : 'duplicate';
  });
}

/** Returns the oldest `limit` pending submissions, and how many are pending in all. */
export async function listPendingSubmissions(client, limit) {
  const { rows } = await client.query(
    `SELECT ${SUBMISSION_COLUMNS}, (count(*) OVER ())::integer AS "totalCount"
     FROM submissions WHERE review_state = 'pending' ORDER BY received_at LIMIT $1`,
    [limit],
  );
  return { submissions: rows, totalCount: rows[0]?.totalCount ?? 0 };
}

/** Returns the ids of the corrections that were rejected, or approved and then removed. */
export async function listRefusedCorrectionIds(client) {
  const { rows } = await client.query(
    `SELECT id::text FROM submissions WHERE kind = 'correction' AND review_state = 'rejected'
     UNION SELECT id FROM comments WHERE origin = 'submission' AND removed_at IS NOT NULL`,
  );
  return rows.map(({ id }) => id);
}

/** Moves a submission to `reviewState` and returns it. Throws if it is unknown or approved. */
export async function markSubmissionReviewed(client, id, reviewState) {
  const { rows } = await client.query(
    `UPDATE submissions SET review_state = $2, reviewed_at = now()
     WHERE id = $1 AND review_state <> 'approved' RETURNING ${SUBMISSION_COLUMNS}`,
    [id, reviewState],
  );
  if (rows.length === 0) throw new Error(`Submission ${id} does not exist or is already approved`);
  return rows[0];
}
