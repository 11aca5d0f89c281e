import assert from 'node:assert/strict';
import { once } from 'node:events';
import { text } from 'node:stream/consumers';
import test from 'node:test';
import { SMTPServer } from 'smtp-server';
import { postForm } from '../../testing/client.js';
import { assertRefused, serverFor } from '../../testing/fixture.js';
import { operate } from '../../testing/spawnServer.js';
import { until } from '../../testing/until.js';
import { HOUR_MS } from '../time.js';

const email = 'ann@example.com';
const password = 'a new password';

async function startMailbox(t) {
	const mails = [];
	const smtp = new SMTPServer({
		disabledCommands: ['AUTH', 'STARTTLS'],
		disableReverseLookup: true,
		async onData(stream, { envelope }, done) {
			const body = (await text(stream))
				.replaceAll('=\r\n', '')
				.replaceAll('=3D', '=');
			mails.push({ to: envelope.rcptTo.map(({ address }) => address), body });
			done();
		},
	});
	const listener = smtp.listen(0, '127.0.0.1');
	await once(listener, 'listening');
	t.after(() => smtp.close());
	return { mails, url: `smtp://127.0.0.1:${listener.address().port}` };
}

test('a mailed link sets a new password once, and signs out every phone', async t => {
	const { mails, url } = await startMailbox(t);
	const server = await serverFor(t, {
		env: { SMTP_URL: url, MAIL_FROM: 'tours@example.com' },
	});
	const phone = await server.signUp({ email });
	const ask = async address =>
		(await postForm(`${server.url}/auth/forgot`, { email: address })).text();
	assert.equal(await ask('nobody@example.com'), await ask(' ANN@example.com'));

	const { to, body } = await until(() => mails[0]);
	assert.deepEqual(to, [email]);
	const [link] = /http\S+/.exec(body);
	assert.equal((await fetch(link)).status, 200);
	assert.equal((await postForm(link, { password: 'short' })).status, 400);
	assert.equal((await postForm(link, { password })).status, 200);
	assert.match(
		await (await postForm(link, { password })).text(),
		/has been used/,
	);

	await assertRefused(phone.call('GET', '/me'), 401, 'unauthorized');
	await assert.rejects(server.signIn({ email }));
	await server.signIn({ email, password });
	assert.equal(mails.length, 1);
});

test('without mail, the operator prints a link that lasts an hour', async t => {
	const server = await serverFor(t);
	await server.signUp({ email });
	const page = await server.anyone.ok('GET', '/auth/forgot');
	assert.match(String(page), /Ask whoever runs it/);

	const link = await operate(
		{ ...server.env, PUBLIC_URL: server.url },
		'reset-link',
		'Ann@example.com',
	);
	assert.equal((await fetch(link)).status, 200);
	server.clock.advance(HOUR_MS);
	assert.equal((await postForm(link, { password })).status, 400);
});
