const SELECT_LISTED_COMMENTS = `
  SELECT comments.id, location_id AS "locationId", text, status, month, source
  FROM comments JOIN locations ON locations.id = location_id
  WHERE comments.removed_at IS NULL AND locations.removed_at IS NULL`;

export async function listComments(client) {
  return (await client.query(SELECT_LISTED_COMMENTS)).rows;
}

export async function listLocationComments(client, locationId) {
  return (await client.query(`${SELECT_LISTED_COMMENTS} AND location_id = $1`, [locationId])).rows;
}

/** An id fixes every field but the text, so the text is all that an update changes. */
export async function upsertComments(client, comments, origin) {
  await client.query(
    `INSERT INTO comments (id, location_id, text, status, month, source, origin)
     SELECT *, $2::text FROM json_to_recordset($1) AS comment (
       id text, "locationId" text, text text, status text, month text, source text)
     ON CONFLICT (id) DO UPDATE SET text = excluded.text WHERE comments.origin = excluded.origin`,
    [JSON.stringify(comments), origin],
  );
}

export async function deleteImportedCommentsExcept(client, retainedIds) {
  await client.query(
    `DELETE FROM comments
     WHERE origin = 'import' AND removed_at IS NULL AND id <> ALL ($1::text[])`,
    [retainedIds],
  );
}
