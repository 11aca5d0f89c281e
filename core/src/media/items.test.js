import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseNote, roomsWithoutPhoto, videoExtensionOf } from './items.js';

test('a room needs a photo until one is tagged with its name', () => {
	const items = [
		{ type: 'photo', room: 'kitchen' },
		{ type: 'video', room: 'Hall' },
		{ type: 'photo', room: null },
	];
	assert.deepEqual(
		roomsWithoutPhoto(['Hall', 'Kitchen', 'hall', 'Bath'], items),
		['Hall', 'Bath'],
	);
});

test('notes are trimmed, and refused past their length', () => {
	assert.equal(parseNote('room', ' Hall '), 'Hall');
	assert.equal(parseNote('caption', '  '), null);
	assert.throws(() => parseNote('caption', 'x'.repeat(251)), /most is 250/);
});

test('videos are told from photos by their bytes', () => {
	const kindOf = text => videoExtensionOf(Buffer.from(text, 'latin1'));
	assert.equal(kindOf('\0\0\0\x14ftypqt  '), 'mov');
	assert.equal(kindOf('\0\0\0\x18ftypmp42'), 'mp4');
	assert.equal(kindOf('\x1a\x45\xdf\xa3\0\0\0\0'), 'webm');
	assert.equal(kindOf('\0\0\0\x18ftypheic'), null);
	assert.equal(kindOf(''), null);
});
