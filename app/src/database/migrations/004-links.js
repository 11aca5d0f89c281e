export default `
CREATE TABLE link_scenes (
	seq INTEGER PRIMARY KEY AUTOINCREMENT,
	key TEXT NOT NULL UNIQUE,
	frame TEXT NOT NULL
);

CREATE TABLE link_pairs (
	key_a TEXT NOT NULL,
	key_b TEXT NOT NULL,
	poses TEXT NOT NULL,
	PRIMARY KEY (key_b, key_a)
);

CREATE TRIGGER forget_links AFTER DELETE ON images BEGIN
	DELETE FROM link_scenes WHERE key = old.key;
	DELETE FROM link_pairs WHERE old.key IN (key_a, key_b);
END;
`;
