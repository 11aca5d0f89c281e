import { accessSync } from 'node:fs';
import { basename } from 'node:path';
import { runInNewContext } from 'node:vm';
import { serveJob } from '@tours/imaging/page/serveJob';
import { nodePlatform } from '@tours/imaging/testing/nodeIo';
import { pathOfUri } from './phoneDisk';

const openPages = new Set();

/**
 * The newest mounted WebFrame of that name, or undefined. It has `received`
 * (the strings that the app sent), `post(text)` to answer as the page, and
 * `kill()` to end its process. Wrap the last two in `act`.
 */
export const webPage = name =>
	[...openPages].findLast(page => page.name === name);

/** Jobs that a test adds to those of imaging/src/jobs. */
export const extraJobs = {};

/** Plays imaging/src/page: the real jobs and protocol, with sharp for canvases. */
function imagingScript(page) {
	let acknowledge;
	let runningId;
	return text => {
		const message = JSON.parse(text);
		const { type, id, name, rootUri } = message;
		if (type === 'stop') runningId = null;
		if (type === 'written' && id === runningId) acknowledge();
		if (type !== 'run') return;
		runningId = id;
		acknowledge = serveJob(message, {
			loadJob: () =>
				extraJobs[name] ??
				jest.requireActual(`@tours/imaging/jobs/${name}`).default,
			platform: nodePlatform(pathOfUri(rootUri)),
			post: reply => {
				const answer = JSON.stringify(reply);
				Promise.resolve().then(() => id === runningId && page.post(answer));
			},
		});
	};
}

/** For the fake WebView. `propsOf` gives its current props. */
export function openWebPage(uri, propsOf) {
	accessSync(pathOfUri(uri));
	const page = {
		name: basename(uri, '.html'),
		received: [],
		post(data) {
			if (openPages.has(page)) propsOf().onMessage({ nativeEvent: { data } });
		},
		kill: () => propsOf().onContentProcessDidTerminate({ nativeEvent: {} }),
		run: script => runInNewContext(script, { window: { receive } }),
		close() {
			openPages.delete(page);
		},
	};
	const respond = page.name === 'imaging' ? imagingScript(page) : null;
	function receive(text) {
		page.received.push(text);
		respond?.(text);
	}
	openPages.add(page);
	return page;
}
