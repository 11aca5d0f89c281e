import { useQuery } from '@tanstack/react-query';
import { tourFingerprint } from '@tours/core/fingerprint';
import { requirePro } from '@tours/core/plan';
import { requireScenes } from '@tours/core/tourJson';
import { useEffect, useMemo } from 'react';
import {
	fetchPublishStatus,
	withdrawPublish,
} from '@/services/api/publishing/callPublish';
import { messageOf } from '@/services/dialogs';
import { queryClient } from '@/services/queryClient';
import { useStore, useWorkspace } from '@/store';
import { PublishQueueStore, publishStatusKey } from '@/store/PublishQueueStore';
import { SyncStore } from '@/store/SyncStore';

const FOLLOW_MS = 500;
const COUNTS_MS = 30_000;

/** How a tour's publication stands, from the queue, the server and the tour. */
export function usePublishing({ id: tourId, contents, property }) {
	const { session, records } = useWorkspace();
	const queue = useStore(PublishQueueStore);
	const sync = useStore(SyncStore);
	const { tour } = contents;
	const queryKey = publishStatusKey(tourId);

	const { data, refetch } = useQuery({
		queryKey,
		queryFn: () => fetchPublishStatus(session, tourId),
		// Until its first backup, the server has not heard of the tour.
		enabled: Boolean(tour.ownerId),
		refetchInterval: ({ state }) =>
			state.data?.publishState === 'publishing' ? FOLLOW_MS : COUNTS_MS,
	});
	// Offline, the synced record still knows the state and the unbranded link.
	const status = data ?? {
		...tour,
		url: tour.publicSlug && session.urlOf(`t/${tour.publicSlug}`),
	};
	const { proExpiresAt } = session.user;
	useEffect(() => {
		if (proExpiresAt && tour.ownerId) refetch({ cancelRefetch: false });
	}, [proExpiresAt, tour.ownerId, refetch]);
	useEffect(() => {
		if (status.publishState !== tour.publishState) sync.syncNow();
	}, [status.publishState, tour.publishState, sync]);

	const fingerprint = useMemo(
		() => tourFingerprint(contents, property),
		[contents, property],
	);
	const error = queue.errors.get(tourId);

	function stateOf() {
		if (queue.tourIds.has(tourId)) {
			return sync.isOffline ? 'queued' : 'publishing';
		}
		if (error) return 'failed';
		const state = status.publishState ?? 'unpublished';
		const isOutdated = status.publishedFingerprint !== fingerprint;
		return state === 'published' && isOutdated ? 'outdated' : state;
	}

	return {
		status,
		state: stateOf(),
		isQueued: queue.tourIds.has(tourId),
		isOnline: Boolean(status.publishedAt),
		problem: error ? messageOf(error) : status.error,
		async publish() {
			requireScenes(contents);
			requirePro(session.user, records.now());
			await queue.add(tourId);
		},
		cancel: () => queue.remove(tourId),
		async unpublish() {
			await queue.remove(tourId);
			const withdrawn = await withdrawPublish(session, tourId);
			await queryClient.cancelQueries({ queryKey });
			queryClient.setQueryData(queryKey, withdrawn);
		},
	};
}
