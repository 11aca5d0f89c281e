// Device only: nothing here is ever queued for the server.
export default `
CREATE TABLE media (
	id TEXT PRIMARY KEY,
	property_id TEXT NOT NULL,
	position INTEGER NOT NULL,
	is_cover INTEGER NOT NULL DEFAULT 0,
	type TEXT NOT NULL CHECK (type IN ('photo', 'video')),
	extension TEXT NOT NULL,
	sha256 TEXT NOT NULL,
	bytes INTEGER NOT NULL,
	thumbnail_bytes INTEGER NOT NULL,
	width INTEGER,
	height INTEGER,
	duration_sec REAL,
	lens TEXT,
	mode TEXT,
	room TEXT,
	caption TEXT,
	created_at TEXT NOT NULL,
	shared_at TEXT,
	deleted_at TEXT
);
CREATE INDEX media_in_order ON media (property_id, position);
CREATE INDEX media_by_content ON media (sha256, property_id);
`;
