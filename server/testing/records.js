import { createHash, randomUUID } from 'node:crypto';
import sharp from 'sharp';

export const sha256 = bytes => createHash('sha256').update(bytes).digest('hex');

export const panorama = (background, width = 2000, height = width / 2) =>
	sharp({ create: { width, height, channels: 3, background } })
		.jpeg()
		.toBuffer();

// Each has only the fields that the specification requires.
export const make = {
	property: more => ({ id: randomUUID(), name: 'Elm Street', ...more }),
	tour: (property, more) => ({
		id: randomUUID(),
		propertyId: property.id,
		title: 'Open house',
		...more,
	}),
	floor: (tour, more) => ({
		id: randomUUID(),
		tourId: tour.id,
		name: 'Ground floor',
		order: 0,
		...more,
	}),
	scene: (floor, more) => ({
		id: randomUUID(),
		tourId: floor.tourId,
		floorId: floor.id,
		name: 'Hall',
		widthPx: 2000,
		heightPx: 1000,
		source: 'import',
		mapX: 0.5,
		mapY: 0.5,
		initialYaw: 0,
		...more,
	}),
	hotspot: (scene, target, more) => ({
		id: randomUUID(),
		sceneId: scene.id,
		targetSceneId: target.id,
		yaw: 0,
		pitch: 0,
		...more,
	}),
};

/** Backs up a tour with one scene for each of the images. */
export async function seedTour(client, images = [], propertyFields) {
	const property = await client.put('property', make.property(propertyFields));
	const tour = await client.put('tour', make.tour(property));
	const floor = await client.put('floor', make.floor(tour));
	const scenes = [];
	for (const [order, image] of images.entries()) {
		const scene = await client.put('scene', make.scene(floor, { order }));
		const stored = await client.ok('PUT', `/scenes/${scene.id}/image`, image);
		scenes.push({ ...scene, ...stored });
	}
	return { property, tour, floor, scenes };
}
