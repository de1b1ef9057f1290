// Released phones have run these. To change a table, add a script at the end; never edit one.

/** The database that everyone who uses the phone shares. */
export const deviceMigrations = [
  `
  CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE routes (id TEXT PRIMARY KEY, updated_at TEXT NOT NULL, route TEXT NOT NULL);
  CREATE TABLE packs (
    owner_id TEXT NOT NULL,
    id TEXT NOT NULL,
    name TEXT NOT NULL,
    route_ids TEXT NOT NULL,
    PRIMARY KEY (owner_id, id)
  );
  CREATE TABLE saved_parts (
    route_id TEXT NOT NULL,
    part TEXT NOT NULL,
    edition TEXT,
    bytes INTEGER NOT NULL,
    saved_at TEXT NOT NULL,
    content TEXT NOT NULL,
    PRIMARY KEY (route_id, part)
  );
  `,
  `
  INSERT INTO preferences SELECT 'membersOnPhone', value FROM preferences WHERE key = 'membersWithLock';
  `,
  `
  ALTER TABLE packs ADD source TEXT NOT NULL DEFAULT 'sharedList';
  UPDATE packs SET source = 'route' WHERE id LIKE 'route-%';
  UPDATE packs SET source = 'favourites' WHERE id = 'favourites';

  UPDATE routes SET route = json_set(route, '$.hazards', json(seen.hazards))
  FROM (
    SELECT route_id,
      json_group_array(json_object('hazard', found.value, 'date', sighting.value ->> 'date')) AS hazards
    FROM saved_parts,
      json_each(iif(part = 'conditions', content, '{}'), '$.hazards') AS sighting,
      json_each(sighting.value, '$.conditions') AS found
    WHERE found.value IN ('damaged_cable', 'rockfall', 'snow_or_ice')
    GROUP BY route_id
  ) AS seen
  WHERE seen.route_id = routes.id;

  ALTER TABLE saved_parts RENAME route_id TO subject_id;
  UPDATE saved_parts SET content = json_object('edition', edition, 'text', content)
  WHERE part = 'track';
  UPDATE saved_parts SET edition = NULL, content = json_object(
    'pages', json_array(json_set(content, '$.edition', NULL)),
    'pageParams', json_array(NULL)
  )
  WHERE part IN ('conditions', 'tips');
  `,
];

/** The database of one member. */
export const memberMigrations = [
  `
  CREATE TABLE preferences (key TEXT PRIMARY KEY, value TEXT NOT NULL);
  CREATE TABLE records (
    type TEXT NOT NULL,
    id TEXT NOT NULL,
    shown TEXT,
    confirmed TEXT,
    seq INTEGER NOT NULL DEFAULT 0,
    epoch INTEGER NOT NULL DEFAULT 0,
    PRIMARY KEY (type, id)
  );
  CREATE TABLE pending_writes (
    seq INTEGER PRIMARY KEY AUTOINCREMENT,
    id TEXT NOT NULL UNIQUE,
    kind TEXT NOT NULL,
    payload TEXT NOT NULL,
    subject TEXT NOT NULL,
    state TEXT NOT NULL,
    attempts INTEGER NOT NULL,
    error TEXT,
    created_at TEXT NOT NULL
  );
  CREATE TABLE sync_position (
    epoch INTEGER NOT NULL,
    cursor INTEGER NOT NULL,
    recovering INTEGER NOT NULL
  );
  INSERT INTO sync_position VALUES (0, 0, 0);
  `,
  `
  ALTER TABLE pending_writes ADD retry_at TEXT;
  UPDATE pending_writes SET retry_at = created_at WHERE error ->> 'code' = 'photo_quota';
  INSERT INTO preferences SELECT 'filled', 'true' FROM sync_position WHERE cursor > 0;
  `,
  `
  ALTER TABLE pending_writes ADD stamp INTEGER;
  ALTER TABLE records ADD stamps TEXT;
  ALTER TABLE records ADD restored TEXT;
  ALTER TABLE records DROP epoch;
  UPDATE sync_position SET cursor = 0 WHERE recovering;
  `,
  // For the notices about groups, which earlier releases skipped.
  'UPDATE sync_position SET cursor = 0;',
  // A tick's date is unknown unless the member has edited it. The server's own answer follows.
  `
  UPDATE records SET shown = json_set(shown, '$.datePrecision', 'unknown')
  WHERE type = 'checkIn' AND shown ->> 'imported' AND stamps ->> 'date' IS NULL
    AND id NOT IN (
      SELECT payload ->> 'id' FROM pending_writes
      WHERE kind = 'editCheckIn' AND payload ->> '$.changes.date' IS NOT NULL
    );
  UPDATE records SET confirmed = json_set(confirmed, '$.datePrecision', 'unknown')
  WHERE type = 'checkIn' AND confirmed ->> 'imported' AND stamps ->> 'date' IS NULL;
  UPDATE sync_position SET cursor = 0;
  `,
  `
  ALTER TABLE pending_writes ADD written_at INTEGER;
  ALTER TABLE sync_position ADD latest_seen INTEGER NOT NULL DEFAULT 0;
  ALTER TABLE sync_position ADD unread_after INTEGER;
  UPDATE sync_position SET latest_seen = (SELECT coalesce(max(seq), 0) FROM records)
  WHERE NOT recovering;
  -- For the records that earlier releases could not read, and did not go back for.
  UPDATE sync_position SET cursor = 0;
  `,
];
