import { makeAutoObservable, observableRef } from 'mobx';

const MOST_ZOOM = 10;
const INSET = 8;

const clamp = (value, min, max) => Math.min(max, Math.max(min, value));

/** How a floor's frame lies in the map's box: its zoom, pan and dragged pin. */
export class MapView {
	box = { width: 0, height: 0 };
	zoom = 1;
	pan = { x: 0, y: 0 };
	/** `{sceneId, x, y}` while a pin follows the finger, and until it is saved. */
	dragged = null;
	/** A browser sends a click after a drag, which must not open the pin. */
	hasMoved = false;
	grip = null;

	constructor(frame) {
		this.frame = frame;
		makeAutoObservable(this, {
			frame: false,
			hasMoved: false,
			grip: false,
			box: observableRef,
			pan: observableRef,
			dragged: observableRef,
		});
	}

	/** The length on screen of the frame's longer side. */
	get scale() {
		const { box, frame } = this;
		const fit = Math.min(
			(box.width - 2 * INSET) / frame.width,
			(box.height - 2 * INSET) / frame.height,
		);
		return Math.max(1, fit) * this.zoom;
	}

	get rect() {
		const width = this.frame.width * this.scale;
		const height = this.frame.height * this.scale;
		const left = (this.box.width - width) / 2 + this.pan.x;
		const top = (this.box.height - height) / 2 + this.pan.y;
		return { left, top, width, height };
	}

	resize({ width, height }) {
		if (width > 0) this.box = { width, height };
	}

	panBy(dx, dy) {
		const spare = side => Math.max(0, (this.rect[side] - this.box[side]) / 2);
		this.pan = {
			x: clamp(this.pan.x + dx, -spare('width'), spare('width')),
			y: clamp(this.pan.y + dy, -spare('height'), spare('height')),
		};
	}

	/** What lies under `focus` stays under it. */
	zoomBy(factor, focus) {
		const zoom = clamp(this.zoom * factor, 1, MOST_ZOOM);
		const growth = zoom / this.zoom - 1;
		const [midX, midY] = [this.box.width / 2, this.box.height / 2];
		this.zoom = zoom;
		this.panBy(
			(midX + this.pan.x - (focus?.x ?? midX)) * growth,
			(midY + this.pan.y - (focus?.y ?? midY)) * growth,
		);
	}

	/** A finger comes down at `point`, on a pin or else on the map. */
	hold(pin, point) {
		this.grip = pin && {
			sceneId: pin.id,
			dx: pin.x - point.x,
			dy: pin.y - point.y,
		};
	}

	dragTo(point) {
		const { sceneId, dx, dy } = this.grip;
		const { left, top, width, height } = this.rect;
		this.dragged = {
			sceneId,
			x: clamp((point.x + dx - left) / width, 0, 1),
			y: clamp((point.y + dy - top) / height, 0, 1),
		};
	}

	release() {
		this.dragged = null;
	}

	setMoved(hasMoved) {
		this.hasMoved = hasMoved;
	}
}
