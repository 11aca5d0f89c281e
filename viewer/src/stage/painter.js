import { rotation } from '@tours/core/sphere';

// A patch is a grid of triangles that only decides which pixels it covers.
// Each pixel finds its own place in the picture, so walls stay straight.
const CELLS = 16;

const VERTEX = `
attribute vec2 corner;
uniform mat3 turn, tilt, eye;
uniform vec4 box;
uniform vec2 lens;
uniform float isFlat, layer;
varying vec3 ray;
void main() {
	vec2 p = mix(box.xy, box.zw, corner);
	ray = isFlat > 0. ? vec3(p, 1.) : vec3(cos(p.y) * sin(p.x), sin(p.y), cos(p.y) * cos(p.x));
	vec3 seen = eye * (ray * turn * tilt);
	gl_Position = vec4(seen.xy / lens, layer * seen.z - 1e-5, seen.z);
}`;

const FRAGMENT = `
precision highp float;
uniform sampler2D picture;
uniform vec4 span;
uniform float isFlat, opacity;
varying vec3 ray;
void main() {
	vec2 p = ray.xy;
	if (isFlat < 1.) p = vec2(atan(ray.x, ray.z), atan(ray.y, length(ray.xz)));
	gl_FragColor = texture2D(picture, (p - span.xy) / (span.zw - span.xy)) * opacity;
}`;

const UPRIGHT = rotation({});

function gridCorners() {
	const corners = [];
	for (let cell = 0; cell < CELLS * CELLS; cell++) {
		for (const step of [0, 1, 2, 2, 1, 3]) {
			corners.push(
				((cell % CELLS) + (step % 2)) / CELLS,
				(Math.floor(cell / CELLS) + (step >> 1)) / CELLS,
			);
		}
	}
	return new Float32Array(corners);
}

/** All the WebGL there is. Returns null where there is no WebGL 2. */
export function createPainter(canvas) {
	const gl = canvas.getContext('webgl2', { alpha: false, antialias: false });
	if (!gl) return null;

	const program = gl.createProgram();
	for (const [type, code] of [
		[gl.VERTEX_SHADER, VERTEX],
		[gl.FRAGMENT_SHADER, FRAGMENT],
	]) {
		const shader = gl.createShader(type);
		gl.shaderSource(shader, code);
		gl.compileShader(shader);
		gl.attachShader(program, shader);
	}
	gl.linkProgram(program);
	gl.useProgram(program);
	gl.bindBuffer(gl.ARRAY_BUFFER, gl.createBuffer());
	gl.bufferData(gl.ARRAY_BUFFER, gridCorners(), gl.STATIC_DRAW);
	gl.enableVertexAttribArray(0);
	gl.vertexAttribPointer(0, 2, gl.FLOAT, false, 0, 0);
	gl.blendFunc(gl.ONE, gl.ONE_MINUS_SRC_ALPHA);
	gl.clearColor(0.4, 0.4, 0.4, 1);

	const places = {};
	const at = name => (places[name] ??= gl.getUniformLocation(program, name));
	const toggle = (feature, on) =>
		on ? gl.enable(feature) : gl.disable(feature);

	return {
		upload(bitmap, { isWhole }) {
			const texture = gl.createTexture();
			const set = (name, value) => gl.texParameteri(gl.TEXTURE_2D, name, value);
			gl.bindTexture(gl.TEXTURE_2D, texture);
			set(gl.TEXTURE_MIN_FILTER, gl.LINEAR);
			set(gl.TEXTURE_WRAP_S, isWhole ? gl.REPEAT : gl.CLAMP_TO_EDGE);
			set(gl.TEXTURE_WRAP_T, gl.CLAMP_TO_EDGE);
			gl.texImage2D(
				gl.TEXTURE_2D,
				0,
				gl.RGBA,
				gl.RGBA,
				gl.UNSIGNED_BYTE,
				bitmap,
			);
			return texture;
		},

		free: texture => gl.deleteTexture(texture),

		clear() {
			gl.viewport(0, 0, canvas.width, canvas.height);
			gl.clear(gl.COLOR_BUFFER_BIT);
		},

		/**
		 * Draws `[patch, texture]` pairs: the picture best first, where the depth
		 * test lets each pixel be painted once, and then the decals over it.
		 */
		paint(camera, pairs, opacity) {
			gl.clear(gl.DEPTH_BUFFER_BIT);
			gl.uniformMatrix3fv(at('eye'), false, camera.eye);
			gl.uniform2f(at('lens'), camera.x, camera.y);
			gl.uniform1f(at('opacity'), opacity);
			for (const [index, [patch, texture]] of pairs.entries()) {
				gl.uniform1f(at('layer'), index / pairs.length);
				toggle(gl.DEPTH_TEST, !patch.isDecal);
				toggle(gl.BLEND, patch.isDecal || opacity < 1);
				gl.bindTexture(gl.TEXTURE_2D, texture);
				gl.uniformMatrix3fv(at('turn'), false, rotation(patch.centre));
				gl.uniformMatrix3fv(
					at('tilt'),
					false,
					patch.isLevel ? UPRIGHT : camera.tilt,
				);
				gl.uniform4fv(at('box'), patch.box);
				gl.uniform4fv(at('span'), patch.span ?? patch.box);
				gl.uniform1f(at('isFlat'), patch.isFlat ? 1 : 0);
				gl.drawArrays(gl.TRIANGLES, 0, CELLS * CELLS * 6);
			}
		},
	};
}
