-- Up Migration

CREATE TABLE licenses (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  -- Stored in normalized form, not hashed: signing in returns the key to the phone.
  key text NOT NULL UNIQUE,
  holder_name text NOT NULL,
  issued_at timestamptz NOT NULL DEFAULT now(),
  expires_at timestamptz NOT NULL,
  revoked_at timestamptz
);

CREATE FUNCTION get_license_status(license licenses) RETURNS text
LANGUAGE sql STABLE AS $$
  SELECT CASE
    WHEN license.id IS NULL THEN 'none'
    WHEN license.revoked_at IS NOT NULL THEN 'invalid'
    WHEN license.expires_at <= now() THEN 'expired'
    ELSE 'active'
  END
$$;

CREATE TABLE users (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  email text NOT NULL UNIQUE CHECK (email = lower(email)),
  password_hash text NOT NULL,
  registered_at timestamptz NOT NULL DEFAULT now(),
  license_id uuid REFERENCES licenses
);

CREATE TABLE sessions (
  token_hash bytea PRIMARY KEY,
  user_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  expires_at timestamptz NOT NULL
);

CREATE INDEX ON sessions (user_id);
CREATE INDEX ON sessions (expires_at);

-- Down Migration

DROP TABLE sessions;
DROP TABLE users;
DROP FUNCTION get_license_status;
DROP TABLE licenses;
