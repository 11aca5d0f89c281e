// After src/Image.tsx and ios/ImageLoader.swift.
import { readFileSync } from 'node:fs';
import { fitInside } from '@tours/imaging/pictureSize';
import { View } from 'react-native';
import sharp from 'sharp';
import { pathOfUri } from '../testing/phoneDisk';

export const Image = props => <View testID="expo-image" {...props} />;

// Both platforms cache by address, whatever has happened to the file since.
const memoryCache = new Map();

async function decode(uri, box) {
	const bytes = readFileSync(pathOfUri(uri));
	const stored = await sharp(bytes).metadata();
	// SDWebImage fits the box to the stored pixels, and turns them afterwards.
	const { width, height } = fitInside(stored, box);
	const size =
		stored.orientation > 4
			? { width: height, height: width }
			: { width, height };
	return { ...size, bytes, release() {} };
}

Image.loadAsync = async (source, box) => {
	const uri = source.uri ?? source;
	const key = JSON.stringify([uri, box]);
	if (!memoryCache.has(key)) memoryCache.set(key, await decode(uri, box));
	return memoryCache.get(key);
};

Image.prefetch = jest.fn(async () => true);
Image.clearDiskCache = jest.fn(async () => true);
Image.clearMemoryCache = jest.fn(async () => true);
