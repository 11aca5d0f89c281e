import { parseOrRefuse } from '@tours/core/fields';
import { z } from 'zod';
import { redeemLocalReceipt } from './localReceipts.js';

const redeemers = { local: redeemLocalReceipt };

const anyReceipt = z.object({ store: z.enum(Object.keys(redeemers)) });

export async function purchaseRoutes(app, { services }) {
	app.post('/purchases', async ({ user, body }) => {
		const { store } = parseOrRefuse(anyReceipt, body, 'invalid_receipt');
		return redeemers[store](services, user.id, body);
	});
}
