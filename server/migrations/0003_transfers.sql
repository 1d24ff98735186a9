-- Up Migration

-- Records from the phone are json, not jsonb, which rejects some valid JSON strings.

CREATE TABLE transfers (
  id uuid PRIMARY KEY DEFAULT gen_random_uuid(),
  sender_id uuid NOT NULL REFERENCES users ON DELETE CASCADE,
  -- The license that the sender held at the time. Its holders may read the transfer.
  license_id uuid NOT NULL REFERENCES licenses,
  manifest_transfer_id text NOT NULL,
  revision text NOT NULL,
  part_count integer NOT NULL,
  project json NOT NULL,
  -- {workTypes, items, sketches}, the items without points and photos.
  outline json NOT NULL,
  created_at timestamptz NOT NULL,
  received_at timestamptz NOT NULL DEFAULT now(),
  UNIQUE (sender_id, license_id, manifest_transfer_id)
);

CREATE INDEX ON transfers (license_id);

CREATE TABLE transfer_items (
  transfer_id uuid NOT NULL REFERENCES transfers ON DELETE CASCADE,
  item_id text NOT NULL,
  points json NOT NULL,
  PRIMARY KEY (transfer_id, item_id)
);

-- The part's zip is EXPORT_DIRECTORY/<sender_id>/<id>.zip, exactly as it was received.
CREATE TABLE transfer_parts (
  id uuid PRIMARY KEY,
  transfer_id uuid NOT NULL REFERENCES transfers ON DELETE CASCADE,
  part_number integer NOT NULL,
  byte_count integer NOT NULL,
  photo_count integer NOT NULL,
  altered_photo_count integer NOT NULL,
  csv_entry json NOT NULL,
  -- Zip entries by sketch id.
  sketch_entries json NOT NULL,
  UNIQUE (transfer_id, part_number)
);

CREATE TABLE transfer_photos (
  transfer_id uuid NOT NULL REFERENCES transfers ON DELETE CASCADE,
  photo_id text NOT NULL,
  part_id uuid NOT NULL REFERENCES transfer_parts ON DELETE CASCADE,
  -- The phone's record, with its tamperState replaced by the server's result.
  record json NOT NULL,
  tamper_state text NOT NULL CHECK (tamper_state IN ('ok', 'altered', 'unknown')),
  -- Null when the file was missing on the phone.
  zip_entry json,
  PRIMARY KEY (transfer_id, photo_id)
);

CREATE INDEX ON transfer_photos (part_id);

-- One row for each item that lists a photo. A photo of several points has several.
CREATE TABLE transfer_ledger_entries (
  transfer_id uuid NOT NULL,
  photo_id text NOT NULL,
  item_id text NOT NULL,
  -- An overview photo has no point, and the index -1.
  point_id text,
  point_index integer NOT NULL,
  taken_at timestamptz NOT NULL,
  FOREIGN KEY (transfer_id, photo_id) REFERENCES transfer_photos ON DELETE CASCADE
);

CREATE INDEX ON transfer_ledger_entries (transfer_id, item_id, point_index, taken_at, photo_id);
CREATE INDEX ON transfer_ledger_entries (photo_id, transfer_id);

-- Down Migration

DROP TABLE transfer_ledger_entries;
DROP TABLE transfer_photos;
DROP TABLE transfer_parts;
DROP TABLE transfer_items;
DROP TABLE transfers;
