import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { GraceNotice, Notice } from '@/components/molecules';
import { Page } from '@/components/template';
import { tourScreen } from '@/editing/tourScreen';
import { usePaywall } from '@/hooks/usePaywall';
import { confirm, notifyError } from '@/services/dialogs';
import { shareText } from '@/services/share';
import { HandOver } from './HandOver';
import { copy } from './links';
import { PublishStatus } from './PublishStatus';
import { usePublishing } from './usePublishing';
import { Visits } from './Visits';

const NAMES_SHOWN = 5;

const mainActionOf = {
	unpublished: 'publish',
	outdated: 'update',
	failed: 'retry',
};

function Findings({ tour, onReview }) {
	const { t } = useTranslation('publish');
	const { findings, sceneById } = tour;
	if (findings.length === 0) return null;
	const names = findings
		.filter(({ kind }) => !['default_name', 'no_stairs'].includes(kind))
		.map(({ sceneId }) => sceneById.get(sceneId).name);
	const shown = names.slice(0, NAMES_SHOWN).join(', ');
	const text = [
		t('findings', { count: findings.length }),
		names.length > 0 &&
			t('unlinked', {
				names: names.length > NAMES_SHOWN ? `${shown}…` : shown,
			}),
	];
	return (
		<Notice
			tone="attention"
			text={text.filter(Boolean).join(' ')}
			action={{ title: t('review'), onPress: onReview }}
		/>
	);
}

export const Publish = tourScreen(function Publish({ tour, navigation }) {
	const { t } = useTranslation('publish');
	const publishing = usePublishing(tour);
	const attempt = usePaywall();
	const [kind, setKind] = useState('url');
	const { state, status, isOnline } = publishing;
	const url = status[kind];
	const mainAction = mainActionOf[state];
	const canHandOver = isOnline && state !== 'suspended';

	async function unpublish() {
		const isConfirmed = await confirm({
			title: t('unpublishTitle'),
			text: t('unpublishText'),
			confirmTitle: t('unpublish'),
			danger: true,
		});
		if (isConfirmed) await publishing.unpublish();
	}

	const actions = [
		canHandOver && !mainAction && (
			<Button
				key="copy"
				grow
				title={t('copy')}
				onPress={() => copy(url, t('copied'))}
			/>
		),
		canHandOver && (
			<Button
				key="share"
				grow
				tone={mainAction ? 'plain' : 'action'}
				title={t('share')}
				onPress={() => shareText(url).catch(notifyError)}
			/>
		),
		mainAction && (
			<Button
				key="publish"
				grow
				tone="action"
				title={t(mainAction)}
				onPress={() => attempt(publishing.publish)}
			/>
		),
		publishing.isQueued && (
			<Button
				key="cancel"
				grow
				title={t('cancel')}
				onPress={() => publishing.cancel().catch(notifyError)}
			/>
		),
	].filter(Boolean);

	return (
		<Page
			scroll
			title={t('title')}
			subtitle={tour.contents.tour.title}
			actions={actions.length > 0 && actions}
		>
			<GraceNotice />
			<PublishStatus tour={tour} publishing={publishing} />
			<Findings
				tour={tour}
				onReview={() => navigation.navigate('TourCheck', { tourId: tour.id })}
			/>
			{canHandOver && <HandOver status={status} kind={kind} onKind={setKind} />}
			{canHandOver && status.rooms && (
				<Visits scenes={tour.contents.scenes} status={status} url={url} />
			)}
			{isOnline && (
				<Button
					title={t('unpublish')}
					onPress={() => unpublish().catch(notifyError)}
				/>
			)}
		</Page>
	);
});
