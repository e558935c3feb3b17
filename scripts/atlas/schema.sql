PRAGMA page_size = 8192;

-- Numbered by country, region, county, zone and cluster, so that each of those is a range of ids.
CREATE TABLE places (
  id INTEGER PRIMARY KEY,
  geoname INTEGER, -- null for an island or other destination
  name TEXT NOT NULL,
  lat INTEGER NOT NULL,
  lon INTEGER NOT NULL,
  elevation INTEGER,
  radius INTEGER NOT NULL
);

-- What the places after the previous row's `last`, up to this row's, have in common.
CREATE TABLE areas (
  last INTEGER PRIMARY KEY,
  region TEXT NOT NULL,
  country TEXT NOT NULL,
  timezone TEXT NOT NULL
);

-- Each key that finds a place, with its score when typed in whole and in part.
CREATE TABLE names (
  key TEXT,
  place INTEGER,
  whole INTEGER NOT NULL,
  partial INTEGER NOT NULL,
  PRIMARY KEY (key, place)
) WITHOUT ROWID;

-- Each key of a country, region or county, with its places.
CREATE TABLE regions (
  key TEXT,
  first INTEGER,
  last INTEGER,
  penalty INTEGER NOT NULL,
  PRIMARY KEY (key, first, last)
) WITHOUT ROWID;

-- A sphere, in kilometres, around the `size` towns from `first` on.
CREATE TABLE clusters (
  x INTEGER NOT NULL,
  y INTEGER NOT NULL,
  z INTEGER,
  radius INTEGER NOT NULL,
  first INTEGER,
  size INTEGER NOT NULL,
  PRIMARY KEY (z, first)
) WITHOUT ROWID;
