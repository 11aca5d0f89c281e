import Link from 'lucide-react-native/icons/link';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/components/atoms';
import { EmptyState, UndoRedo } from '@/components/molecules';
import { Page } from '@/components/template';
import { acceptSuggestions } from '@/editing/suggestionCommands';
import { tourScreen } from '@/editing/tourScreen';
import { useLinks } from '@/editing/useLinks';
import { Findings } from './Findings';
import { Progress } from './Progress';

function mainAction(t, tour, links, navigation) {
	const { isFinished, isStopped, error, suggestions } = links;
	if (!isFinished && !isStopped) {
		return {
			title: t('common:cancel'),
			tone: 'plain',
			onPress: () => links.cancel(),
		};
	}
	if (!isFinished) {
		return {
			title: t(error ? 'common:retry' : 'resume'),
			onPress: () => links.resume(),
		};
	}
	if (suggestions.length === 0) {
		return { title: t('common:done'), onPress: () => navigation.goBack() };
	}
	return {
		title: t('acceptAll', { count: suggestions.length }),
		onPress: () => acceptSuggestions(tour, suggestions),
	};
}

export const SuggestLinks = tourScreen(function SuggestLinks({
	tour,
	navigation,
}) {
	const { t } = useTranslation('links');
	const links = useLinks(tour);
	// Coming here is asking for it, whatever was cancelled before.
	useEffect(() => links.resume(), [links]);

	if (tour.contents.scenes.length < 2) {
		return (
			<Page title={t('title')}>
				<EmptyState
					icon={Link}
					title={t('tooFew.title')}
					text={`${t('tooFew.text')} ${t('tip')}`}
				/>
			</Page>
		);
	}
	return (
		<Page
			title={t('title')}
			headerActions={<UndoRedo tour={tour} />}
			actions={
				<Button
					// A press that began on Cancel must not end on Accept or Retry.
					key={links.isFinished || links.error ? 'ended' : 'searching'}
					grow
					tone="action"
					{...mainAction(t, tour, links, navigation)}
				/>
			}
		>
			{links.isFinished ? (
				<Findings {...{ tour, links, navigation }} />
			) : (
				<Progress links={links} />
			)}
		</Page>
	);
});
