import { imageKeyOf } from '@tours/core/records';
import { tiltOf } from '@tours/core/sphere';
import * as files from '@/services/files';
import { runImagingJob } from '@/services/imagingJobs';
import { MediaStore } from '@/store/MediaStore';
import { SceneImageStore } from '@/store/SceneImageStore';

/** Adds a `frame` of a scene to its property's media, tagged with the room. */
export async function saveStill(workspace, { tour, blurs }, scene, frame) {
	const images = workspace.store(SceneImageStore);
	const key = imageKeyOf('scene', scene);
	const path = files.scratchPath('jpg');
	try {
		await runImagingJob('still', {
			path: images.originalPath(key),
			overviewPath: images.thumbnailPath(key),
			to: path,
			frame,
			tilt: tiltOf(scene),
			blurs: blurs.filter(({ sceneId }) => sceneId === scene.id),
			tripodCover: tour.tripodCover,
		});
		await workspace
			.store(MediaStore)
			.addFile({ propertyId: tour.propertyId, path, room: scene.name });
	} finally {
		await files.remove(path);
	}
}
