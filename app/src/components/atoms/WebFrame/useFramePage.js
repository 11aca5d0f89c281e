import {
	useEffect,
	useEffectEvent,
	useImperativeHandle,
	useRef,
	useState,
} from 'react';
import { uriOf, writeText } from '@/services/files';

// Each page is written once a launch, however many frames show it.
const installs = new Map();

function install(path, html) {
	if (installs.get(path)?.html !== html) {
		const done = writeText(path, html);
		done.catch(() => installs.delete(path));
		installs.set(path, { html, done });
	}
	return installs.get(path).done;
}

/**
 * What both twins of WebFrame share: the page as a file beside the pictures,
 * and a `ref.send` that holds messages back until the page has loaded.
 * `deliver(view, text)` must be a stable function.
 */
export function useFramePage({ ref, name, html, deliver, onError }) {
	const [uri, setUri] = useState(null);
	const view = useRef(null);
	const held = useRef([]);
	const reportError = useEffectEvent(error => onError?.(error));

	useEffect(() => {
		let mounted = true;
		const path = `frames/${name}.html`;
		install(path, html).then(
			() => mounted && setUri(uriOf(path)),
			error => mounted && reportError(error),
		);
		return () => {
			mounted = false;
		};
	}, [name, html]);

	useImperativeHandle(
		ref,
		() => ({
			send(text) {
				if (held.current) held.current.push(text);
				else if (view.current) deliver(view.current, text);
			},
		}),
		[deliver],
	);

	return {
		uri,
		view,
		/** Returns false if the page had loaded before. */
		open() {
			const texts = held.current;
			held.current = null;
			texts?.forEach(text => deliver(view.current, text));
			return texts !== null;
		},
		close() {
			held.current = [];
		},
	};
}
