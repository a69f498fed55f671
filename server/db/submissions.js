const FOREIGN_KEY_VIOLATION = '23503';

const SUBMISSION_COLUMNS = `id, kind, location_id AS "locationId", name, category, status, lat, lon,
  address, comment, created_at AS "createdAt"`;

/** Returns 'stored', 'duplicate' or 'unknown_location'. */
export async function insertSubmission(client, submission) {
  const { id, kind, locationId, name, category, status, lat, lon, address, comment, createdAt } =
    submission;
  try {
    const { rowCount } = await client.query({
      name: 'insert-submission',
      text: `INSERT INTO submissions
               (id, kind, location_id, name, category, status, lat, lon, address, comment, created_at)
             VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9, $10, $11)
             ON CONFLICT (id) DO NOTHING`,
      values: [id, kind, locationId, name, category, status, lat, lon, address, comment, createdAt],
    });
    return rowCount > 0 ? 'stored' : 'duplicate';
  } catch (error) {
    if (error.code === FOREIGN_KEY_VIOLATION) return 'unknown_location';
    throw error;
  }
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

/** Moves a pending submission to `reviewState` and returns it. Throws if it is not pending. */
export async function markSubmissionReviewed(client, id, reviewState) {
  const { rows } = await client.query(
    `UPDATE submissions SET review_state = $2, reviewed_at = now()
     WHERE id = $1 AND review_state = 'pending' RETURNING ${SUBMISSION_COLUMNS}`,
    [id, reviewState],
  );
  if (rows.length === 0) throw new Error(`No pending submission has the id ${id}`);
  return rows[0];
}
