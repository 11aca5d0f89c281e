import { tourContents } from '@tours/core/contents';
import { describeTour } from '@tours/core/tourJson';

/** A tour of one pending scene, as the viewer reads it. */
export const describeAlone = scene =>
	describeTour(
		tourContents({ title: '' }, [
			{ type: 'floor', record: { id: scene.floorId, name: '' } },
			{ type: 'scene', record: { ...scene, name: '', mapX: 0.5, mapY: 0.5 } },
		]),
	);
