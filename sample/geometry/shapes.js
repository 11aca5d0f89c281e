import { RADIANS } from '@tours/core/sphere';
import {
	add,
	between,
	clamp,
	cross,
	scale,
	subtract,
	times,
	unit,
} from './vectors.js';

// A sheet is `{material, rows}`: a grid of `{point, normal, uv}`. A part is a
// sheet, or any nesting of arrays of them.

const TURN = 2 * Math.PI;

/** `pointAt(u, v)` over the unit square. `size` is its texture's extent. */
export function surface(material, [columns, rows], pointAt, size = [1, 1]) {
	const vertexAt = (u, v) => {
		const slope = (du, dv) =>
			subtract(
				pointAt(clamp(u + du), clamp(v + dv)),
				pointAt(clamp(u - du), clamp(v - dv)),
			);
		return {
			point: pointAt(u, v),
			normal: unit(cross(slope(1e-3, 0), slope(0, 1e-3))),
			uv: [u * size[0], v * size[1]],
		};
	};
	return {
		material,
		rows: times(rows + 1, row =>
			times(columns + 1, column => vertexAt(column / columns, row / rows)),
		),
	};
}

function stopsAlong([low, high], radius) {
	const insets = radius > 0.012 ? [0, 0.45, 0.75, 1] : radius ? [0, 1] : [0];
	return [
		...insets.map(inset => low + inset * radius),
		...insets.toReversed().map(inset => high - inset * radius),
	];
}

/** A box with rounded edges. Textures run along each face's longer side. */
export function box(material, xs, ys, zs, rounding = 0.003) {
	const spans = [xs, ys, zs].map(span => span.toSorted((a, b) => a - b));
	const lengths = spans.map(([low, high]) => high - low);
	const radius = Math.min(rounding, Math.min(...lengths) * 0.49);
	const stops = spans.map(span => stopsAlong(span, radius));

	const face = (axis, side) => {
		const [a, b] = [(axis + 2 - side) % 3, (axis + 1 + side) % 3];
		const grain = lengths[a] > lengths[b] ? [a, b] : [b, a];
		const vertexAt = (first, second) => {
			const corner = [];
			[corner[axis], corner[a], corner[b]] = [spans[axis][side], first, second];
			const core = corner.map((value, index) =>
				clamp(value, spans[index][0] + radius, spans[index][1] - radius),
			);
			const normal = radius
				? unit(subtract(corner, core))
				: times(3, index => (index === axis ? side * 2 - 1 : 0));
			return {
				point: add(core, scale(normal, radius)),
				normal,
				uv: grain.map(index => corner[index]),
			};
		};
		return {
			material,
			rows: stops[b].map(second =>
				stops[a].map(first => vertexAt(first, second)),
			),
		};
	};
	return times(6, index => face(index >> 1, index & 1));
}

/** Turns a profile of `[radius, z]` about the z axis, with sharp corners. */
export const lathe = (material, profile, sides = 32) =>
	profile
		.slice(1)
		.map((end, index) =>
			revolve(material, share => between(profile[index], end, share), [
				sides,
				1,
			]),
		);

export const revolve = (material, profileAt, steps = [32, 16]) =>
	surface(material, steps, (u, v) => {
		const [radius, z] = profileAt(v);
		const reach = Math.max(radius, 1e-4);
		return [reach * Math.cos(u * TURN), reach * Math.sin(u * TURN), z];
	});

/** A smooth body of revolution, pulled towards the `[radius, z]` points. */
export const vessel = (material, controls) =>
	revolve(material, share => curveAt(controls, share), [40, 20]);

export const curveAt = (controls, share) =>
	controls.length === 1
		? controls[0]
		: curveAt(
				controls
					.slice(1)
					.map((end, index) => between(controls[index], end, share)),
				share,
			);

export function disc(material, radius, [bottom, top]) {
	const cap = z => {
		const sheet = lathe(
			material,
			[
				[radius, z],
				[0, z],
			],
			48,
		)[0];
		for (const vertex of sheet.rows.flat())
			vertex.uv = vertex.point.slice(0, 2);
		return sheet;
	};
	return [
		cap(bottom),
		cap(top),
		lathe(
			material,
			[
				[radius, bottom],
				[radius, top],
			],
			48,
		),
	];
}

export const ball = (material, radius) =>
	revolve(
		material,
		share => [
			radius * Math.sin(share * Math.PI),
			-radius * Math.cos(share * Math.PI),
		],
		[20, 12],
	);

/** A round bar along a Bézier curve; two points make it straight. */
export function tube(material, controls, radius, endRadius = radius) {
	const steps = [10, controls.length > 2 ? 16 : 1];
	return surface(material, steps, (u, v) => {
		const ahead = unit(
			subtract(curveAt(controls, v + 0.01), curveAt(controls, v)),
		);
		const side = unit(cross(ahead, [0.83, 0.55, 0.07]));
		const spoke = add(
			scale(side, Math.cos(u * TURN)),
			scale(cross(ahead, side), Math.sin(u * TURN)),
		);
		return add(
			curveAt(controls, v),
			scale(spoke, radius + (endRadius - radius) * v),
		);
	});
}

const transform = (parts, movePoint, moveNormal) =>
	parts.flat(Infinity).map(({ material, rows }) => ({
		material,
		rows: rows.map(row =>
			row.map(({ point, normal, uv }) => ({
				point: movePoint(point),
				normal: moveNormal(normal),
				uv,
			})),
		),
	}));

const spin = (a, b, degrees) => {
	const [cosine, sine] = [
		Math.cos(degrees * RADIANS),
		Math.sin(degrees * RADIANS),
	];
	return vector =>
		vector
			.with(a, vector[a] * cosine - vector[b] * sine)
			.with(b, vector[a] * sine + vector[b] * cosine);
};

/** Parts are modelled facing north; this turns them to face a bearing. */
export function put([x, y, z = 0], bearing, ...parts) {
	const turn = spin(0, 1, -bearing);
	return transform(parts, point => add(turn(point), [x, y, z]), turn);
}

export const at = (position, ...parts) => put(position, 0, ...parts);

/** Tips parts backwards about the x axis. */
export const lean = (degrees, ...parts) =>
	transform(parts, spin(1, 2, degrees), spin(1, 2, degrees));

export const stretch = (factors, ...parts) =>
	transform(
		parts,
		point => point.map((value, axis) => value * factors[axis]),
		normal => unit(normal.map((value, axis) => value / factors[axis])),
	);
