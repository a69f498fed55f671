/** Removes or restores the location or comment with this `id`. Returns whether a row changed. */
export async function setRemoved(client, id, isRemoved) {
  const update = `SET removed_at = CASE WHEN $2 THEN now() END
    WHERE id = $1 AND (removed_at IS NULL) = $2 RETURNING id`;
  const { rowCount } = await client.query(
    `WITH location AS (UPDATE locations ${update}), comment AS (UPDATE comments ${update})
     SELECT id FROM location UNION SELECT id FROM comment`,
    [id, isRemoved],
  );
  return rowCount > 0;
}
