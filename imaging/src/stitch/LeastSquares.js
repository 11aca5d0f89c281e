/** Weighted linear least squares, by Cholesky on the normal equations. */
export class LeastSquares {
	constructor(size) {
		this.size = size;
		this.matrix = new Float64Array(size * size);
		this.sums = new Float64Array(size);
	}

	copy() {
		const copy = new LeastSquares(this.size);
		copy.matrix.set(this.matrix);
		copy.sums.set(this.sums);
		return copy;
	}

	/** Asks that the sum of `factors[i] * x[unknowns[i]]` be `value`. */
	add(unknowns, factors, value, weight = 1) {
		const { size, matrix, sums } = this;
		for (let i = 0; i < unknowns.length; i++) {
			const row = unknowns[i] * size;
			const factor = weight * factors[i];
			sums[unknowns[i]] += factor * value;
			for (let j = 0; j < unknowns.length; j++) {
				matrix[row + unknowns[j]] += factor * factors[j];
			}
		}
	}

	/** Every unknown must have been pinned down by some equation. Call once. */
	solve() {
		const { size, matrix, sums: x } = this;
		for (let i = 0; i < size; i++) {
			const row = i * size;
			// Zeros at the start of a row stay zero, which makes banded systems cheap.
			let first = 0;
			while (first < i && matrix[row + first] === 0) first++;
			for (let j = first; j <= i; j++) {
				const other = j * size;
				let rest = matrix[row + j];
				for (let k = first; k < j; k++) {
					rest -= matrix[row + k] * matrix[other + k];
				}
				matrix[row + j] = j < i ? rest / matrix[other + j] : Math.sqrt(rest);
			}
			for (let k = first; k < i; k++) x[i] -= matrix[row + k] * x[k];
			x[i] /= matrix[row + i];
		}
		for (let i = size - 1; i >= 0; i--) {
			x[i] /= matrix[i * size + i];
			for (let k = 0; k < i; k++) x[k] -= matrix[i * size + k] * x[i];
		}
		return x;
	}
}

/** Cauchy's weight: an error well past `scale` hardly counts. */
export const trust = (error, scale) => 1 / (1 + (error / scale) ** 2);

export const quantile = (values, share) =>
	Float64Array.from(values).sort()[Math.floor(share * values.length)] ?? 0;
