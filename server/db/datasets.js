import { gzipSync } from 'node:zlib';

export async function findLatestDatasetMeta(client) {
  const { rows } = await client.query({
    name: 'find-latest-dataset-meta',
    text: `SELECT version, published_at AS "publishedAt", location_count AS "locationCount",
                  sha256, byte_count AS "byteCount"
           FROM datasets ORDER BY version DESC LIMIT 1`,
  });
  return rows[0];
}

export async function findDatasetGzip(client, sha256) {
  const { rows } = await client.query('SELECT gzip_body FROM datasets WHERE sha256 = $1', [sha256]);
  return rows[0]?.gzip_body;
}

export async function deleteDataset(client, version) {
  await client.query('DELETE FROM datasets WHERE version = $1', [version]);
}

/** Stores the file compressed. */
export async function saveDataset(client, { text, meta }) {
  await client.query(
    `INSERT INTO datasets (version, published_at, location_count, sha256, byte_count, gzip_body)
     VALUES ($1, $2, $3, $4, $5, $6)`,
    [
      meta.version,
      meta.publishedAt,
      meta.locationCount,
      meta.sha256,
      Buffer.byteLength(text),
      gzipSync(text),
    ],
  );
}

/** Serializes imports and publications until the transaction ends. Readers are not blocked. */
export async function lockDirectory(client) {
  await client.query('LOCK TABLE locations, comments IN SHARE ROW EXCLUSIVE MODE');
}
