// The process that pool.js starts.
import cutImage from './cut.js';

// Ctrl-C and service managers signal the whole group. The server decides when
// cutting ends, or it would blame the image.
for (const signal of ['SIGINT', 'SIGTERM']) process.on(signal, () => {});
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));

process.on('message', task =>
	cutImage(task).then(
		() => process.send({}),
		({ message, code }) => process.send({ failure: { message, code } }),
	),
);
