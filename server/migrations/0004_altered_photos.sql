-- Up Migration

-- The office counts a transfer's altered photos on every page without reading the others.
CREATE INDEX altered_photos_index ON transfer_photos (transfer_id, photo_id)
WHERE tamper_state = 'altered';

-- Down Migration

DROP INDEX altered_photos_index;
