import { setTimeout as wait } from 'node:timers/promises';

const PATIENCE_MS = 120_000;

/** Asks until the answer is truthy, and returns it. */
export async function until(ask) {
	const deadline = Date.now() + PATIENCE_MS;
	while (Date.now() < deadline) {
		const answer = await ask();
		if (answer) return answer;
		await wait(50);
	}
	throw new Error(`This never came true: ${ask}`);
}
