// The browser twins on a page of their own, for e2e/device.spec.js.
import { useRef, useState } from 'react';
import { createRoot } from 'react-dom/client';
import { ImagingHost } from '../../app/src/components/atoms/ImagingHost/ImagingHost';
import { Pager } from '../../app/src/components/atoms/Pager/Pager';
import { WebFrame } from '../../app/src/components/atoms/WebFrame/WebFrame';
import * as files from '../../app/src/services/files';
import { runImagingJob } from '../../app/src/services/imagingJobs';
import * as picker from '../../app/src/services/picker';
import { writeResized } from '../../app/src/services/pictures';
import * as share from '../../app/src/services/share';
import { cases } from './cases.js';

const echoPage = `<!doctype html><script>
	window.receive = text => ReactNativeWebView.postMessage(document.compatMode + ' ' + text);
</script>`;

function Atoms() {
	const frame = useRef(null);
	const [page, setPage] = useState(1);
	const [heard, setHeard] = useState('');
	return (
		<>
			<button onClick={() => frame.current.send('hello')}>Send</button>
			<button onClick={() => setPage(0)}>First page</button>
			<output>{`page ${page}, ${heard}`}</output>
			<Pager page={page} onPageChange={setPage} style={{ height: 100 }}>
				<h1>One</h1>
				<h1>Two</h1>
				<h1>Three</h1>
			</Pager>
			<WebFrame
				ref={frame}
				name="echo"
				html={echoPage}
				onMessage={setHeard}
				onReset={() => setHeard('reset')}
			/>
			<ImagingHost />
		</>
	);
}

window.device = { files, writeResized, runImagingJob, ...picker, ...share };
window.runCase = index => cases[index].run(window.device, location.origin);

files
	.prepareFiles()
	.then(() => createRoot(document.querySelector('main')).render(<Atoms />));
