import { openDatabaseAsync } from 'expo-sqlite';
import { Database } from '@/database/Database';
import { forgetFailures } from '@/database/outbox';
import { Records } from '@/database/Records';
import { createClient } from '@/services/api/client';
import { ServerError } from '@/services/api/ServerError';
import { Session } from '@/store/Session';
import { pullRecords } from '@/sync/pullRecords';
import { pushRecords } from '@/sync/pushRecords';

class Killed extends Error {}

/** The app's real storage and sync code, on a bad network and a fragile phone. */
export class Device {
	/** Statements and requests until the app is killed. */
	stepsToLive = Infinity;

	constructor(world, name, vault, clockSkewMs) {
		Object.assign(this, { world, name, vault, clockSkewMs });
	}

	async launch() {
		await this.connection?.closeAsync();
		await (await Database.open(this.name)).close();
		this.stepsToLive = Infinity;
		this.connection = await openDatabaseAsync(this.name);
		const mortal = Object.entries(this.connection).map(([method, call]) => [
			method,
			async (...args) => (this.#step(), call(...args)),
		]);
		this.database = new Database(Object.fromEntries(mortal));
		await forgetFailures(this.database);
		const clock = () => this.world.now + this.clockSkewMs;
		this.records = await Records.open(this.database, clock);
		const client = createClient(this.world.url, {
			fetch: request => this.#fetch(request),
		});
		this.session = new Session(client, this.vault, {
			onChange: saved => {
				this.#step();
				this.vault = saved;
			},
			onExpired: () => this.world.fail(`${this.name} was signed out`),
		});
	}

	async sync() {
		const context = { ...this, isOffline: async () => false };
		await pushRecords(context);
		await pullRecords(context);
	}

	/** Runs an action that a kill or the network may cut short. */
	async survive(action) {
		try {
			await action();
		} catch (error) {
			if (!(error instanceof Killed || error instanceof ServerError))
				throw error;
		}
		if (this.stepsToLive < 0) await this.launch();
	}

	#step() {
		this.stepsToLive -= 1;
		if (this.stepsToLive < 0) throw new Killed();
	}

	async #fetch(request) {
		const { world } = this;
		this.#step();
		const body = (await request.text()) || undefined;
		const deliver = async () => {
			const { url, method } = request;
			const headers = [...request.headers, ['x-true-time', world.now]];
			const reply = await fetch(url, { method, headers, body });
			return new Response(await reply.text(), { status: reply.status });
		};
		const fault = world.nextFault();
		if (fault === 'dropped') throw new Error('The request was dropped.');
		if (fault === 'serverError') return new Response('', { status: 503 });
		const reply = await deliver();
		if (fault === 'repeated' && request.method === 'PUT') {
			world.echoes.push(deliver);
		}
		if (fault === 'replyLost') throw new Error('The reply was lost.');
		// The user goes on editing while a request is on its way.
		if (fault === 'overtaken') await world.edit(this);
		this.#step();
		return reply;
	}
}
