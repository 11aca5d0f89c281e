import { withAccount } from '../accounts/users.js';
import { notFound } from '../http/errors.js';
import { updatePublication, withdraw } from '../publishing/publications.js';
import { iso } from '../time.js';

async function findByLink(db, link) {
	const slug = /\/t\/(\w+)/.exec(link)?.[1] ?? link;
	const publication = await db
		.selectFrom('publications')
		.innerJoin('users', 'users.id', 'ownerId')
		.select(['tourKey', 'ownerId', 'email'])
		.where(row => row('slug', '=', slug).or('brandedSlug', '=', slug))
		.executeTakeFirst();
	if (!publication) throw notFound('link');
	return publication;
}

/** Unpublishes a tour and bars it from publishing. Its backup is untouched. */
export async function takeDown(services, link) {
	const { tourKey, ownerId, email } = await findByLink(services.db, link);
	await withAccount(services, ownerId, async account => {
		await withdraw(account, tourKey);
		await updatePublication(account.tx, tourKey, {
			takenDownAt: iso(account.nowMs),
		});
	});
	return `Took down the tour of ${email}.`;
}

export async function liftTakeDown({ db }, link) {
	const { tourKey, email } = await findByLink(db, link);
	await updatePublication(db, tourKey, { takenDownAt: null });
	return `${email} may publish the tour again.`;
}
