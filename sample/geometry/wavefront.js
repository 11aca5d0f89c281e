const numbers = values => values.map(value => +value.toFixed(4)).join(' ');

/** The parts as a Wavefront OBJ file, with one object for each material. */
export function toWavefront(parts, materials) {
	const sheets = parts.flat(Infinity);
	const lines = [];
	let next = 1;
	for (const name of new Set(sheets.map(sheet => sheet.material))) {
		if (!materials[name]) throw new Error(`There is no material "${name}".`);
		const { repeatsEvery = 1 } = materials[name];
		lines.push(`o ${name}`, 's 1');
		for (const { rows } of sheets.filter(sheet => sheet.material === name)) {
			for (const { point, normal, uv } of rows.flat()) {
				lines.push(
					`v ${numbers(point)}`,
					`vn ${numbers(normal)}`,
					`vt ${numbers(uv.map(value => value / repeatsEvery))}`,
				);
			}
			const width = rows[0].length;
			for (let index = 0; index < (rows.length - 1) * width; index++) {
				if (index % width === width - 1) continue;
				const corners = [0, 1, width + 1, width].map(
					step => next + index + step,
				);
				lines.push(`f ${corners.map(n => `${n}/${n}/${n}`).join(' ')}`);
			}
			next += rows.length * width;
		}
	}
	return `${lines.join('\n')}\n`;
}
