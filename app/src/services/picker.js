import { RuleError } from '@tours/core/RuleError';
import { getDocumentAsync } from 'expo-document-picker';
import { launchImageLibrary } from 'react-native-image-picker';

export async function pickFromLibrary({
	multiple = false,
	videos = false,
} = {}) {
	const { assets = [], errorCode } = await launchImageLibrary({
		mediaType: videos ? 'mixed' : 'photo',
		selectionLimit: multiple ? 0 : 1,
		// Anything else re-encodes the photo and drops its 360° tags.
		quality: 1,
		assetRepresentationMode: 'current',
	});
	// On iOS a photo that could not be fetched from iCloud has no size.
	if (errorCode || assets.some(asset => !asset.fileSize)) {
		throw new RuleError(
			'library_unavailable',
			'The photo library could not hand over what you chose. If it is kept in the cloud, connect to the internet and try again.',
		);
	}
	return assets.map(({ uri, fileName, fileSize }) => ({
		uri,
		name: fileName,
		size: fileSize,
	}));
}

export async function pickFromFiles({ multiple = false } = {}) {
	const { assets } = await getDocumentAsync({ type: 'image/*', multiple });
	return (assets ?? []).map(({ uri, name, size }) => ({ uri, name, size }));
}
