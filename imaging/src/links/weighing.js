// Cues are named numbers. Times their weights, they add up to log-odds.
export function weigh(weights, cues) {
	let odds = 0;
	for (const name in cues) odds += weights[name] * cues[name];
	return odds;
}

export const logistic = odds => 1 / (1 + Math.exp(-odds));
export const softPlus = x => (x > 30 ? x : Math.log1p(Math.exp(x)));
export const sum = values => values.reduce((total, value) => total + value, 0);
