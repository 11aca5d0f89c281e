// After src/Asset.ts. Under Jest a required image is `{uri}` of its own file
// (testing/assetTransformer.js).
export class Asset {
	localUri = null;

	constructor({ name, type, hash, uri }) {
		Object.assign(this, { name, type, hash, uri });
	}

	static fromModule = module => new Asset({ uri: module.uri ?? `${module}` });

	static fromURI = uri => new Asset({ uri });

	async downloadAsync() {
		this.localUri = this.uri;
		return this;
	}
}
