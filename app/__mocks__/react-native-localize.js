export const findBestLanguageTag = ([languageTag]) => ({
	languageTag,
	isRTL: false,
});

export const getLocales = () => [
	{ countryCode: 'US', languageTag: 'en-US', languageCode: 'en', isRTL: false },
];
