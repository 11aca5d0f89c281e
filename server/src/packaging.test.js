import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import test from 'node:test';

const dependenciesOf = folder =>
	JSON.parse(
		readFileSync(new URL(`../../${folder}/package.json`, import.meta.url)),
	).dependencies;

// light-my-request is fastify's, pinned because later ones need Node 22.
// npm installs only the root's dependencies when it installs us as a package.
test('the root lists all that the server and core depend on', () => {
	const needed = { ...dependenciesOf('core'), ...dependenciesOf('server') };
	for (const part of ['core', 'imaging', 'viewer'])
		needed[`@tours/${part}`] = `file:${part}`;
	assert.deepEqual(dependenciesOf('.'), needed);
});
