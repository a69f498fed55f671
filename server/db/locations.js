const SELECT_LISTED_LOCATIONS = `
  SELECT id, name, category, lat, lon, address, city, region, postal_code AS "postalCode",
         country, phone
  FROM locations WHERE removed_at IS NULL`;

export async function listLocations(client) {
  return (await client.query(SELECT_LISTED_LOCATIONS)).rows;
}

export async function findLocation(client, id) {
  return (await client.query(`${SELECT_LISTED_LOCATIONS} AND id = $1`, [id])).rows[0];
}

export async function searchLocations(client, idOrCity) {
  const query = `${SELECT_LISTED_LOCATIONS} AND lower($1) IN (id, lower(city)) ORDER BY region, id`;
  return (await client.query(query, [idOrCity])).rows;
}

/** Inserts `locations`, and updates those that already exist with the same `origin`. */
export async function upsertLocations(client, locations, origin) {
  await client.query(
    `INSERT INTO locations
       (id, name, category, lat, lon, address, city, region, postal_code, country, phone, origin)
     SELECT *, $2::text FROM json_to_recordset($1) AS location (
       id text, name text, category text, lat float8, lon float8, address text, city text,
       region text, "postalCode" text, country text, phone text)
     ON CONFLICT (id) DO UPDATE SET
       name = excluded.name, category = excluded.category, lat = excluded.lat, lon = excluded.lon,
       address = excluded.address, city = excluded.city, region = excluded.region,
       postal_code = excluded.postal_code, country = excluded.country, phone = excluded.phone
     WHERE locations.origin = excluded.origin`,
    [JSON.stringify(locations), origin],
  );
}
