-- The encodings of category, lat, lon, search_names and key are in
-- src/services/gazetteer/storageFormat.ts.

CREATE TABLE source (id INTEGER PRIMARY KEY, name TEXT NOT NULL);

-- name is null where the region is unknown.
CREATE TABLE region (
  id INTEGER PRIMARY KEY,
  name TEXT,
  english_name TEXT,
  country_name TEXT NOT NULL,
  country_english_name TEXT NOT NULL,
  search_names TEXT NOT NULL
);

-- Ordered by descending importance. town_id is the id of a place, and null for a town.
CREATE TABLE place (
  id INTEGER PRIMARY KEY,
  category INTEGER NOT NULL,
  importance INTEGER NOT NULL,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  source_id INTEGER NOT NULL REFERENCES source,
  region_id INTEGER NOT NULL REFERENCES region,
  town_id INTEGER,
  name TEXT NOT NULL,
  english_name TEXT,
  search_names TEXT NOT NULL
);

-- One key for each name, and one for each later token from which a name can be typed.
CREATE TABLE search_key (
  key TEXT NOT NULL,
  place_id INTEGER NOT NULL REFERENCES place,
  PRIMARY KEY (key, place_id)
) WITHOUT ROWID;

CREATE TABLE han_variant (variant TEXT PRIMARY KEY, simplified TEXT NOT NULL) WITHOUT ROWID;
