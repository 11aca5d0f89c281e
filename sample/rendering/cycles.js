import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { toWavefront } from '../geometry/wavefront.js';
import { garden } from '../house/garden.js';
import { groundFloor } from '../house/groundFloor.js';
import { shell } from '../house/shell.js';
import { upstairs } from '../house/upstairs.js';
import { materials } from '../surfaces/materials.js';
import { rgb } from '../surfaces/textures.js';
import { blenderScript } from './blenderScript.js';

const lighting = {
	skyColour: [1, 1, 1],
	windowColour: [0.94, 0.97, 1],
	sun: {
		bearing: 335,
		tilt: 54,
		light: { energy: 4.5, angle: 0.02, color: [1, 0.94, 0.84] },
	},
	// Two bounces are traced; ambient occlusion stands in for the rest.
	ambient: { ao_factor: 0.3, distance: 0.6 },
	cycles: {
		use_fast_gi: true,
		ao_bounces_render: 2,
		use_denoising: false,
		use_adaptive_sampling: false,
		use_auto_tile: false,
		caustics_reflective: false,
		sample_clamp_indirect: 4,
		filter_width: 1.3,
	},
};

function shaderOf({
	colour = '#ffffff',
	roughness,
	metallic = 0,
	glow = 0,
	unlit,
}) {
	const linear = [...rgb(colour).map(value => (value / 255) ** 2.2), 1];
	if (unlit)
		return {
			shader: 'ShaderNodeEmission',
			inputs: { Color: linear, Strength: unlit },
		};
	if (roughness === 1 && !glow)
		return { shader: 'ShaderNodeBsdfDiffuse', inputs: { Color: linear } };
	return {
		shader: 'ShaderNodeBsdfPrincipled',
		inputs: {
			'Base Color': linear,
			Roughness: roughness,
			Metallic: metallic,
			Emission: linear,
			'Emission Strength': glow,
		},
	};
}

async function writeMaterials(folder) {
	const looks = {};
	for (const [name, material] of Object.entries(materials)) {
		const texture = material.texture ? join(folder, `${name}.png`) : null;
		await material.texture?.().png({ compressionLevel: 1 }).toFile(texture);
		looks[name] = { ...shaderOf(material), texture };
	}
	return looks;
}

/** Path-traces the shots into `folder`, as `<key>.floats`. */
export async function traceShots(shots, { folder, threads }) {
	const home = [shell(), groundFloor(), upstairs(), garden()];
	await writeFile(join(folder, 'home.obj'), toWavefront(home, materials));
	const job = {
		...lighting,
		folder,
		shots,
		materials: await writeMaterials(folder),
	};
	await writeFile(join(folder, 'job.json'), JSON.stringify(job));
	execFileSync(
		'blender',
		[
			'--background',
			'--threads',
			threads,
			'--python-exit-code',
			'1',
			'--python-expr',
			blenderScript,
		],
		{ cwd: folder, stdio: ['ignore', 'ignore', 'inherit'] },
	);
}
