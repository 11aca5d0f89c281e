const MARGIN = 0.1;
const LONGEST_DOORWAY = 0.3;

function boxOf(rooms) {
	const xs = rooms.map(room => room.x);
	const ys = rooms.map(room => room.y);
	const [left, top] = [Math.min(...xs), Math.min(...ys)];
	const [width, height] = [Math.max(...xs) - left, Math.max(...ys) - top];
	return { rooms, left, top, width, height };
}

/** Lays groups of linked rooms out in rows, and fits them into the frame. */
export function packGroups(groups, frame) {
	const boxes = groups
		.map(boxOf)
		.sort((a, b) => b.rooms.length - a.rooms.length);
	const area = boxes.reduce(
		(sum, { width, height }) => sum + (width + 1) * (height + 1),
		0,
	);
	const rowWidth = Math.ceil(Math.sqrt((area * frame.width) / frame.height));

	let [x, y, rowHeight] = [0, 0, 0];
	for (const { rooms, left, top, width, height } of boxes) {
		if (x > 0 && x + width + 1 > rowWidth) {
			[x, y, rowHeight] = [0, y + rowHeight + 1, 0];
		}
		for (const room of rooms) {
			room.x += x - left;
			room.y += y - top;
		}
		x += width + 1;
		rowHeight = Math.max(rowHeight, height);
	}

	const all = boxOf(groups.flat());
	const scale = Math.min(
		LONGEST_DOORWAY,
		(frame.width * (1 - 2 * MARGIN)) / all.width,
		(frame.height * (1 - 2 * MARGIN)) / all.height,
	);
	for (const room of all.rooms) {
		room.x = frame.width / 2 + (room.x - all.left - all.width / 2) * scale;
		room.y = frame.height / 2 + (room.y - all.top - all.height / 2) * scale;
	}
}
