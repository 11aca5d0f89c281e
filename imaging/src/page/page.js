/* global WORKER_SOURCE */

// A page loaded from a file may start a worker only from a Blob.
const workerUrl = URL.createObjectURL(
	new Blob([WORKER_SOURCE], { type: 'text/javascript' }),
);

const post = text => window.ReactNativeWebView.postMessage(text);

/** Null if there is no such file. Android's `fetch` refuses `file:` addresses. */
const readBuffer = uri =>
	new Promise(resolve => {
		const request = new XMLHttpRequest();
		request.open('GET', uri);
		request.responseType = 'arraybuffer';
		request.onloadend = () =>
			resolve(request.status < 400 ? request.response : null);
		request.send();
	});

// Each job has a worker of its own: ending it cancels the job and frees its memory.
let current = null;

function start(request) {
	const { id, rootUri } = request;
	const worker = new Worker(workerUrl);
	worker.onmessage = async ({ data, ports: [reply] }) => {
		if (!reply) return post(data);
		const address = data.path.split('/').map(encodeURIComponent).join('/');
		// Handed over whole: a Blob would outlive the job, until a collection here.
		const buffer = await readBuffer(rootUri + address);
		reply.postMessage(buffer, buffer ? [buffer] : []);
		reply.close();
	};
	worker.onerror = ({ message = 'The imaging worker stopped.' }) =>
		post(JSON.stringify({ type: 'failed', id, error: { message } }));
	worker.postMessage(request);
	current = { id, worker };
}

window.receive = text => {
	const message = JSON.parse(text);
	if (message.type === 'run') start(message);
	else if (message.type === 'stop') current?.worker.terminate();
	else if (message.id === current?.id) current.worker.postMessage(message);
};
