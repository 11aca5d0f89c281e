export default function stall(_, io) {
	io.progress(0);
	return new Promise(() => {});
}
