import { setTimeout as wait } from 'node:timers/promises';

/** Asks until the answer is truthy, and returns it. */
export async function until(ask, patienceMs = 120_000) {
	const deadline = Date.now() + patienceMs;
	while (Date.now() < deadline) {
		const answer = await ask();
		if (answer) return answer;
		await wait(50);
	}
	throw new Error(`This never came true: ${ask}`);
}
