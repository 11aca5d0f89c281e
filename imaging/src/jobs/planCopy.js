import { ZipPassThrough } from 'fflate';
import {
	bytesOfPiece,
	piecesWithoutLocation,
} from '../jpeg/withoutLocation.js';

/**
 * Does the per-byte work on a file that leaves the app, so that the app's
 * own thread only copies ranges. Returns `{pieces, size, crc}`.
 */
export default async function planCopy({ path, withoutLocation }, io) {
	const source = await io.readBytes(path);
	const pieces = withoutLocation
		? piecesWithoutLocation(source)
		: [{ start: 0, end: source.length }];

	// fflate exposes its CRC-32 only through a ZIP entry.
	const counter = new ZipPassThrough(path);
	counter.ondata = () => {};
	pieces.forEach((piece, index) =>
		counter.push(bytesOfPiece(source, piece), index === pieces.length - 1),
	);
	return { pieces, size: counter.size, crc: counter.crc };
}
