-- No column holds an identity number, name, address or contact. Times are Unix milliseconds.

-- +goose Up
CREATE TABLE challenges (
    id             TEXT    NOT NULL PRIMARY KEY,
    -- The resident, or the name and contact of a retrieval.
    subject_hmac   BLOB    NOT NULL,
    purpose        TEXT    NOT NULL,
    channel        TEXT    NOT NULL,
    -- NULL for channel totp until a code is accepted.
    code_hmac      BLOB,
    resend_at      INTEGER NOT NULL,
    expires_at     INTEGER NOT NULL,
    -- The request that holds the code: it is in progress, or done once is_consumed is set.
    request_hmac   BLOB,
    is_consumed    INTEGER NOT NULL,
    request_number TEXT    NOT NULL
) STRICT, WITHOUT ROWID;

CREATE INDEX challenges_by_subject ON challenges (subject_hmac);

CREATE TABLE failure_counters (
    key_hmac      BLOB    NOT NULL PRIMARY KEY,
    failure_count INTEGER NOT NULL,
    expires_at    INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- A revoked registration is a deleted row.
CREATE TABLE registrations (
    id                      TEXT    NOT NULL PRIMARY KEY,
    resident_hmac           BLOB    NOT NULL UNIQUE,
    challenge_id            TEXT    NOT NULL,
    device_secret_hash      BLOB    NOT NULL,
    encrypted_seed          BLOB    NOT NULL,
    seed_version            INTEGER NOT NULL,
    -- The seed that the phone held at its latest refresh, until the current one is used.
    previous_encrypted_seed BLOB,
    previous_seed_version   INTEGER NOT NULL,
    is_used                 INTEGER NOT NULL,
    expires_at              INTEGER NOT NULL
) STRICT;

CREATE TABLE consumed_totp_steps (
    -- The registration, seed version and time step.
    key_hmac   BLOB    NOT NULL PRIMARY KEY,
    expires_at INTEGER NOT NULL
) STRICT, WITHOUT ROWID;

-- +goose Down
DROP TABLE consumed_totp_steps;
DROP TABLE registrations;
DROP TABLE failure_counters;
DROP TABLE challenges;
