import { useWindowDimensions } from 'react-native';

const LARGEST_TILE = 220;

/** Three across, four in landscape, and more on a large tablet. */
export function useGridColumns() {
	const { width, height } = useWindowDimensions();
	return Math.max(width > height ? 4 : 3, Math.floor(width / LARGEST_TILE));
}
