import Check from 'lucide-react-native/icons/check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WandSparkles from 'lucide-react-native/icons/wand-sparkles';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Badge, IconButton, Touchable } from '@/components/atoms';
import { styles } from './styles';

function BadgeButton({ label, onPress, ...badge }) {
	return (
		<Touchable
			aria-label={label ?? badge.title}
			style={styles.badge}
			onPress={onPress}
		>
			<Badge {...badge} style={styles.badgeFace} />
		</Touchable>
	);
}

/** The tour's check, link suggestions, and the strip's page turners. */
export const StripHeader = observer(function StripHeader({
	tour,
	links,
	strip,
	open,
}) {
	const { t } = useTranslation('builder');
	const count = tour.findings.length;
	const found = links.suggestions.length;
	const turner = (by, icon, label) => (
		<IconButton
			icon={icon}
			label={t(label)}
			disabled={!strip.pages[strip.index + by]}
			onPress={() => strip.showPage(strip.index + by)}
		/>
	);
	return (
		<View style={styles.stripHeader}>
			{links.progress !== null && (
				<View
					role="progressbar"
					aria-label={t('links:working')}
					style={[styles.progress, { width: `${links.progress * 100}%` }]}
				/>
			)}
			<View style={styles.badges}>
				<BadgeButton
					title={count > 0 ? t('check.count', { count }) : t('check.ready')}
					icon={count > 0 ? TriangleAlert : Check}
					tone={count > 0 ? 'attention' : 'quiet'}
					onPress={() => open('TourCheck')}
				/>
				{tour.contents.scenes.length > 1 && (
					<BadgeButton
						label={t('suggestLinks')}
						title={
							found > 0 ? t('suggested', { count: found }) : t('suggestLinks')
						}
						tone={found > 0 ? 'ink' : 'quiet'}
						icon={WandSparkles}
						onPress={() => open('SuggestLinks')}
					/>
				)}
			</View>
			{strip.pages.length > 1 && (
				<>
					{turner(-1, ChevronLeft, 'strip.previous')}
					{turner(1, ChevronRight, 'strip.next')}
				</>
			)}
		</View>
	);
});
