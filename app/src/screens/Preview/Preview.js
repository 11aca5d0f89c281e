import Flag from 'lucide-react-native/icons/flag';
import Pencil from 'lucide-react-native/icons/pencil';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IconButton } from '@/components/atoms';
import { DownloadNotice, EmptyState, Panorama } from '@/components/molecules';
import { Page } from '@/components/template';
import { tourScreen } from '@/editing/tourScreen';

/** The tour as a visitor gets it: the published page's viewer and tour.json. */
export const Preview = tourScreen(function Preview({
	tour,
	route: { params },
	navigation,
}) {
	const { t } = useTranslation('builder');
	const { description, sceneById } = tour;
	const [place, setPlace] = useState({
		sceneId: params.sceneId,
		view: params.yaw === undefined ? undefined : { yaw: params.yaw, pitch: 0 },
	});
	const sceneId = sceneById.has(place.sceneId)
		? place.sceneId
		: description.startSceneId;

	if (!sceneId) {
		return (
			<Page title={t('preview.title')}>
				<EmptyState title={t('empty.title')} text={t('preview.empty')} />
			</Page>
		);
	}

	return (
		<Page
			title={t('preview.title')}
			headerActions={
				<>
					<IconButton
						icon={Flag}
						label={t('preview.restart')}
						disabled={sceneId === description.startSceneId}
						onPress={() => setPlace({ sceneId: description.startSceneId })}
					/>
					<IconButton
						icon={Pencil}
						label={t('preview.edit')}
						onPress={() =>
							navigation.popTo('HotspotEditor', { tourId: tour.id, sceneId })
						}
					/>
				</>
			}
		>
			<DownloadNotice tour={tour} sceneId={sceneId} />
			<Panorama
				mode="visit"
				tour={description}
				pictures={tour.pictures}
				sceneId={sceneId}
				view={place.view}
				onScene={id => setPlace({ sceneId: id })}
			/>
		</Page>
	);
});
