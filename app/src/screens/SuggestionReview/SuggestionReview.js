import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { Button, IconButton } from '@/components/atoms';
import { Page } from '@/components/template';
import {
	acceptSuggestions,
	dismissSuggestion,
} from '@/editing/suggestionCommands';
import { tourScreen } from '@/editing/tourScreen';
import { useLeaveWith } from '@/editing/useLeaveWith';
import { useLinks } from '@/editing/useLinks';
import { Doorway } from './Doorway';
import { useShownSuggestion } from './useShownSuggestion';

/** One suggestion after another in 360°, from `suggestionId` on, until none is left. */
export const SuggestionReview = tourScreen(function SuggestionReview({
	tour,
	route,
}) {
	const { t } = useTranslation('links');
	const links = useLinks(tour);
	const { suggestions } = links;
	const count = suggestions.length;
	const { suggestion, index, next } = useShownSuggestion(
		suggestions,
		route.params.suggestionId,
	);
	useLeaveWith(suggestion);
	if (!suggestion) return null;

	return (
		<Page
			title={t('review.title')}
			subtitle={t('review.position', { position: index + 1, count })}
			headerActions={
				count > 1 && (
					<IconButton
						icon={ChevronRight}
						label={t('review.next')}
						onPress={next}
					/>
				)
			}
			actions={
				<>
					<Button
						grow
						title={t('dismiss')}
						onPress={() => dismissSuggestion(tour, suggestion)}
					/>
					<Button
						grow
						tone="action"
						title={t('accept')}
						onPress={() => acceptSuggestions(tour, [suggestion])}
					/>
				</>
			}
		>
			<Doorway {...{ tour, links, suggestion }} />
		</Page>
	);
});
