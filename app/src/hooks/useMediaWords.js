import { useTranslation } from 'react-i18next';

const NAMES_SHOWN = 4;

/** `m:ss` */
export const formatDuration = seconds => {
	const whole = Math.round(seconds);
	return `${Math.floor(whole / 60)}:${String(whole % 60).padStart(2, '0')}`;
};

/** How media is counted, sized and named on screen. */
export function useMediaWords() {
	const { t } = useTranslation('media');
	return {
		size(bytes) {
			if (bytes < 1e6) return t('kilobytes', { size: Math.ceil(bytes / 1e3) });
			if (bytes < 1e9)
				return t('megabytes', { size: (bytes / 1e6).toFixed(1) });
			return t('gigabytes', { size: (bytes / 1e9).toFixed(2) });
		},
		count(items) {
			const videos = items.filter(({ type }) => type === 'video').length;
			const photos = items.length - videos;
			return [
				photos > 0 && t('photos', { count: photos }),
				videos > 0 && t('videos', { count: videos }),
			]
				.filter(Boolean)
				.join(', ');
		},
		some(all) {
			const names = all.slice(0, NAMES_SHOWN).join(', ');
			const count = all.length - NAMES_SHOWN;
			return count > 0 ? t('andMore', { names, count }) : names;
		},
		label: (item, index, isCover) =>
			[
				t(item.type, { number: index + 1 }),
				item.durationSec !== null && formatDuration(item.durationSec),
				item.room,
				item.caption,
				isCover && t('cover'),
				item.sharedAt && t('shared'),
			]
				.filter(Boolean)
				.join(', '),
	};
}
