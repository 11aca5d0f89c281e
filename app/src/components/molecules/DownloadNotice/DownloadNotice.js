import { imageKeyOf } from '@tours/core/records';
import { observer } from 'mobx-react-lite';
import { useTranslation } from 'react-i18next';
import { Notice } from '../Notice/Notice';

/** Explains a blank view while a scene's photo is not yet on this device. */
export const DownloadNotice = observer(function DownloadNotice({
	tour,
	sceneId,
}) {
	const { t } = useTranslation('builder');
	const scene = tour.sceneById.get(sceneId);
	if (!scene || tour.pictures[imageKeyOf('scene', scene)]) return null;
	return <Notice text={t('scene.downloadingDetail', { name: scene.name })} />;
});
