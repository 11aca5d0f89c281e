const isHttps = address =>
	URL.canParse(address) && new URL(address).protocol === 'https:';

/**
 * Makes Metro refuse a phone release with no HTTPS server. Xcode, Gradle and
 * `expo export` all bundle through Metro, so none can go round it.
 */
module.exports = function requireServerForRelease(config) {
	const address = process.env.EXPO_PUBLIC_SERVER_URL ?? '';
	// The address is compiled in, and Metro's cache would keep an earlier one.
	config.cacheVersion += address;
	const resolve = config.resolver.resolveRequest;
	config.resolver.resolveRequest = (context, name, platform) => {
		const isPhone = platform === 'ios' || platform === 'android';
		if (isPhone && !context.dev && !isHttps(address)) {
			throw new Error(
				`A release needs EXPO_PUBLIC_SERVER_URL to be your server's https:// address, but it is "${address}".`,
			);
		}
		return (resolve ?? context.resolveRequest)(context, name, platform);
	};
	return config;
};
