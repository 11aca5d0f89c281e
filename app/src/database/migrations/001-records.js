export default `
CREATE TABLE records (
	type TEXT NOT NULL,
	id TEXT NOT NULL,
	parent_id TEXT,
	is_deleted INTEGER NOT NULL,
	body TEXT NOT NULL,
	PRIMARY KEY (type, id)
);
CREATE INDEX records_by_parent ON records (parent_id);
CREATE INDEX records_by_id ON records (id);

CREATE TABLE outbox (
	seq INTEGER PRIMARY KEY AUTOINCREMENT,
	kind TEXT NOT NULL,
	type TEXT NOT NULL,
	id TEXT NOT NULL,
	is_new INTEGER NOT NULL DEFAULT 0,
	tries INTEGER NOT NULL DEFAULT 0,
	error_code TEXT,
	error_message TEXT,
	UNIQUE (kind, type, id)
);

CREATE TABLE settings (name TEXT PRIMARY KEY, value TEXT NOT NULL);
`;
