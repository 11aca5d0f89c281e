import { countTry, markFailed } from '@/database/outbox';

export const MAX_TRIES = 5;

const backOffMs = tries => 1000 * 2 ** (tries - 1);

/** No verdict on the item: the server is out of reach, or the session is over. */
export async function isInterruption({ isOffline }, error) {
	if (['unreachable', 'session_expired'].includes(error.code)) return true;
	return ['timeout', 'transfer_broken'].includes(error.code) && isOffline();
}

/**
 * Sends one queued item. A refusal, or a fifth failure, marks it and lets the
 * rest go on. An earlier failure gives `{waitMs}`. Interruptions are thrown.
 */
export async function attempt(context, item, send) {
	try {
		await send();
		return { wasSent: true };
	} catch (error) {
		if (await isInterruption(context, error)) throw error;
		const tries = item.tries + 1;
		if (error.isRefusal || tries >= MAX_TRIES) {
			await markFailed(context.database, item, error);
			return { wasSent: false };
		}
		await countTry(context.database, item);
		return { waitMs: backOffMs(tries) };
	}
}
