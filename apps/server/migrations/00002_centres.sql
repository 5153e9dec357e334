-- +goose Up

-- Each sync writes a new generation, and searches read only the latest one in centre_generations.
-- The primary key stores neighbouring centres together, so a leaf of the search index is one key range.
CREATE TABLE centres (
    generation  INTEGER NOT NULL,
    hilbert_key INTEGER NOT NULL,
    id          TEXT    NOT NULL,
    -- The name in lower case, with single spaces.
    search_name TEXT    NOT NULL,
    -- The position on the unit sphere.
    x           REAL    NOT NULL,
    y           REAL    NOT NULL,
    z           REAL    NOT NULL,
    name        TEXT    NOT NULL,
    lat         REAL    NOT NULL,
    lon         REAL    NOT NULL,
    pin         TEXT    NOT NULL,
    -- Comma-separated.
    services    TEXT    NOT NULL,
    PRIMARY KEY (generation, hilbert_key, id)
) STRICT, WITHOUT ROWID;

CREATE UNIQUE INDEX centres_by_id ON centres (generation, id);
CREATE INDEX centres_by_pin ON centres (generation, pin, search_name);

-- Holds the generation of the latest complete sync, and no row before the first.
CREATE TABLE centre_generations (
    generation INTEGER PRIMARY KEY
) STRICT;

-- +goose Down
DROP TABLE centre_generations;
DROP TABLE centres;
