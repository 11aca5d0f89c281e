// The link finder works all this out again from the photos.
export default `
DELETE FROM link_pairs;
DELETE FROM link_scenes;
ALTER TABLE link_scenes RENAME COLUMN frame TO room;
`;
