import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { fileNamePart, numberedNames } from './fileNames.js';
import {
	boardPresets,
	checkAgainstPreset,
	encodingsOf,
	fittedSize,
	presetSchema,
} from './presets.js';

const board = id => boardPresets.find(preset => preset.id === id);

test('no encoding passes a cap or enlarges a photo', () => {
	const side = fc.integer({ min: 1, max: 16384 });
	fc.assert(
		fc.property(side, side, fc.constantFrom(...boardPresets), (w, h, preset) =>
			[...encodingsOf({ width: w, height: h }, preset)].every(
				({ width, height }) =>
					width <= w &&
					height <= h &&
					Math.max(width, height) <= preset.longSide &&
					Math.min(width, height) <= preset.shortSide,
			),
		),
	);
	assert.deepEqual(fittedSize({ width: 3024, height: 4032 }, board('canopy')), {
		width: 1536,
		height: 2048,
	});
});

test('a preset reports small photos, too many, and a missing front', () => {
	const large = { width: 4000, height: 3000, room: 'Kitchen' };
	const codes = (photos, id) =>
		checkAgainstPreset(photos, board(id)).map(({ code }) => code);
	assert.deepEqual(codes([large, { width: 800, height: 600 }], 'ranw'), [
		'small',
	]);
	assert.deepEqual(codes(Array(40).fill(large), 'smartmls'), []);
	assert.deepEqual(codes(Array(41).fill(large), 'smartmls'), ['tooMany']);
	assert.deepEqual(codes([large], 'stellar'), ['frontFirst']);
	assert.deepEqual(codes([{ ...large, room: 'Front' }, large], 'stellar'), []);
});

test('a preset with impossible numbers is refused', () => {
	for (const preset of boardPresets) presetSchema.parse(preset);
	for (const change of [{ longSide: NaN }, { shortSide: 3000 }, { name: '' }]) {
		const { success } = presetSchema.safeParse({ ...board('ranw'), ...change });
		assert.equal(success, false);
	}
});

test('names sort in order and hold nothing but words', () => {
	assert.deepEqual(
		numberedNames([
			{ type: 'photo', room: 'Front', caption: 'At dusk' },
			{ type: 'photo', caption: 'Chloé’s room' },
			{ type: 'photo', room: '../../etc/<passwd>' },
			{ type: 'photo', room: 'キッチン' },
			{ type: 'video', room: '🏠' },
		]),
		['01-front', '02-chloes-room', '03-etc-passwd', '04-キッチン', '05-video'],
	);
	const names = numberedNames(Array(120).fill({ type: 'photo' }));
	assert.deepEqual([...names].sort(), names);
	assert.equal(fileNamePart('a'.repeat(300), 'x').length, 40);
});
