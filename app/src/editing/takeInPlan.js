import {
	inspectImage,
	requireBytesWithinLimit,
} from '@tours/core/imageInspection';
import * as files from '@/services/files';
import { fileSource } from '@/services/fileSource';
import { writeResized } from '@/services/pictures';

const PLAN = { maxWidth: 2560, maxHeight: 2560, quality: 0.9 };

/**
 * Stores a picked picture as a floor plan, and gives `{hash, width, height}`.
 * Only an upright copy without metadata is kept, since plans are published.
 */
export async function takeInPlan(images, { uri, size }) {
	requireBytesWithinLimit(size ?? 0);
	const folder = files.scratchPath('plan');
	const [from, to] = [`${folder}/picked`, `${folder}/plan.jpg`];
	try {
		await files.takeIn(uri, from);
		await inspectImage(await fileSource(from));
		const { width, height } = await writeResized({ from, to, ...PLAN });
		const hash = await files.sha256(to);
		await images.adopt(to, hash);
		return { hash, width, height };
	} finally {
		await files.remove(folder);
	}
}
