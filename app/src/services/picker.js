import { RuleError } from '@tours/core/RuleError';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

const notHandedOver = () =>
	new RuleError(
		'library_unavailable',
		'The photo library could not hand over what you chose. If it is kept in the cloud, connect to the internet and try again.',
	);

/** With `keepFailed`, a photo that did not arrive is listed with its `error`. */
export async function pickFromLibrary({
	multiple = false,
	videos = false,
	keepFailed = false,
} = {}) {
	const { assets = [], errorCode } = await launchImageLibrary({
		mediaType: videos ? 'mixed' : 'photo',
		selectionLimit: multiple ? 0 : 1,
		// Anything else re-encodes the photo and drops its 360° tags.
		quality: 1,
		assetRepresentationMode: 'current',
	});
	// On iOS a photo that could not be fetched from iCloud has no size.
	if (errorCode || (!keepFailed && assets.some(asset => !asset.fileSize))) {
		throw notHandedOver();
	}
	return assets.map(({ uri, fileName, fileSize }) => ({
		uri,
		name: fileName,
		size: fileSize,
		...(!fileSize && { error: notHandedOver() }),
	}));
}

export async function pickFromFiles({ multiple = false } = {}) {
	const { assets } = await getDocumentAsync({ type: 'image/*', multiple });
	return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}
