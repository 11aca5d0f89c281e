import * as files from '@/services/files';

/** A stored file as the ranged source that `core/imageInspection` reads. */
export const fileSource = async path => ({
	size: await files.sizeOf(path),
	read: (position, length) => files.readBytes(path, { position, length }),
});
