-- Up Migration

CREATE DOMAIN calendar_month AS text CHECK (VALUE ~ '^\d{4}-(0[1-9]|1[0-2])$');
CREATE DOMAIN location_category AS text
  CHECK (VALUE IN ('discount_store', 'warehouse_club', 'outfitter', 'casino'));
-- An import changes only the rows that an import created.
CREATE DOMAIN row_origin AS text CHECK (VALUE IN ('import', 'submission'));

-- Removed rows stay, with removed_at set, so that a later import does not restore them.
CREATE TABLE locations (
  id text PRIMARY KEY,
  name text NOT NULL,
  category location_category NOT NULL,
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  address text NOT NULL,
  city text NOT NULL,
  region text NOT NULL,
  postal_code text NOT NULL,
  country text NOT NULL CHECK (country IN ('US', 'CA')),
  phone text NOT NULL,
  origin row_origin NOT NULL,
  removed_at timestamptz
);

CREATE TABLE comments (
  id text PRIMARY KEY,
  location_id text NOT NULL REFERENCES locations,
  text text NOT NULL,
  status text CHECK (status IN ('allowed', 'not_allowed')),
  month calendar_month NOT NULL,
  source text NOT NULL,
  origin row_origin NOT NULL,
  removed_at timestamptz
);
CREATE INDEX ON comments (location_id);

CREATE TABLE submissions (
  id uuid PRIMARY KEY,
  kind text NOT NULL CHECK (kind IN ('new', 'correction')),
  location_id text REFERENCES locations,
  name text NOT NULL,
  category location_category NOT NULL,
  status text NOT NULL CHECK (status IN ('allowed', 'not_allowed', 'unknown')),
  lat double precision NOT NULL,
  lon double precision NOT NULL,
  address text NOT NULL,
  comment text NOT NULL,
  -- ISO 8601 text, because timestamptz would drop the offset that decides the report's month.
  created_at text NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  review_state text NOT NULL DEFAULT 'pending'
    CHECK (review_state IN ('pending', 'approved', 'rejected')),
  reviewed_at timestamptz
);
CREATE INDEX ON submissions (received_at) WHERE review_state = 'pending';

CREATE TABLE datasets (
  version integer PRIMARY KEY,
  published_at text NOT NULL,
  location_count integer NOT NULL,
  sha256 text NOT NULL UNIQUE,
  byte_count integer NOT NULL,
  gzip_body bytea NOT NULL
);
