// After src/Image.tsx and ios/ImageLoader.swift.
import { readFileSync } from 'node:fs';
import { View } from 'react-native';
import sharp from 'sharp';
import { pathOfUri } from '../testing/phoneDisk';

export const Image = props => <View testID="expo-image" {...props} />;

// Both platforms cache by address, whatever has happened to the file since.
const memoryCache = new Map();

async function decode(uri, { maxWidth, maxHeight }) {
	const image = sharp(readFileSync(pathOfUri(uri)));
	// SDWebImage fits the box to the stored pixels, and turns them afterwards.
	const turned = (await image.metadata()).orientation > 4;
	const box = turned ? [maxHeight, maxWidth] : [maxWidth, maxHeight];
	return image
		.autoOrient()
		.resize(...box, { fit: 'inside', withoutEnlargement: true })
		.raw()
		.toBuffer({ resolveWithObject: true });
}

Image.loadAsync = async (source, options = {}) => {
	const uri = source.uri ?? source;
	const key = JSON.stringify([uri, options]);
	const { data, info } = memoryCache.get(key) ?? (await decode(uri, options));
	memoryCache.clear();
	memoryCache.set(key, { data, info });
	return { ...info, data, release() {} };
};

Image.prefetch = jest.fn(async () => true);
Image.clearDiskCache = jest.fn(async () => true);
Image.clearMemoryCache = jest.fn(async () => true);
