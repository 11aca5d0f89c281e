export default async function fill({ path, length, note }, io) {
	const bytes = new Uint8Array(length).map((_, at) => at % 251);
	io.progress(0.5);
	await io.writeBytes(path, bytes);
	const read = await io.readBytes(path);
	return { note, intact: bytes.every((byte, at) => byte === read[at]) };
}
