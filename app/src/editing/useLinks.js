import { useEffect } from 'react';
import { useStore } from '@/store';
import { LinkStore } from '@/store/LinkStore';

/** The tour's LinkStore, which studies new photos while the caller is mounted. */
export function useLinks(tour) {
	const links = useStore(LinkStore, tour.id);
	useEffect(() => links.follow(), [links]);
	return links;
}
