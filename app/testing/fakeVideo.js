const HEAD = '\0\0\0\x18ftypmp42';

/** Bytes that open like an MP4, and that the fake of expo-video can "play". */
export const fakeVideo = seconds => Buffer.from(HEAD + seconds, 'latin1');

/** NaN for a damaged one. */
export const lengthOfFakeVideo = bytes =>
	parseFloat(bytes.toString('latin1', HEAD.length));
