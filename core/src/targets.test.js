import assert from 'node:assert/strict';
import test from 'node:test';
import { draftOf } from './edits/testing/drafts.js';
import { rankTargets } from './targets.js';

test('targets are ranked by what lies ahead, what leads here and what was shot next', async () => {
	const { draft, id } = await draftOf(
		['Hall', 'West', 'East', 'Back', 'Porch', 'Next', 'Seen', 'Up/Loft'],
		[
			['Hall', 'West', -90],
			['Hall', 'East', 90],
			['Hall', 'Back', 0],
			['Back', 'Hall', 180],
			['Porch', 'Back', 0],
		],
	);
	const ranked = rankTargets(draft.contents, {
		sceneId: id('Back'),
		yaw: 130,
		sighted: [id('Seen')],
	});
	assert.deepEqual(
		ranked.map(({ scene }) => scene.name),
		['Seen', 'Porch', 'Next', 'East', 'West', 'Loft', 'Hall'],
	);
});
