// The page of an exported tour, on a static host or opened from disk.
import { addHistory } from '../controls/history.js';
import { addVisitControls } from '../controls/visit.js';
import { createPhotos, readBlob } from '../sources/photos.js';
import { createPhotoSource } from '../sources/photoSource.js';
import { addGestures } from '../stage/gestures.js';
import { createStage } from '../stage/stage.js';
import { currentPlace } from './address.js';
import { diskCopy } from './diskCopy.js';
import { readData } from './shell.js';

// A page on disk may not read its neighbours, but it may run them.
const readDiskCopy = path =>
	new Promise((resolve, reject) => {
		const script = document.createElement('script');
		script.src = diskCopy(path).path;
		script.onload = script.onerror = () => {
			script.remove();
			if (script.photo)
				resolve(readBlob(`data:image/jpeg;base64,${script.photo}`));
			else reject(new Error(`Could not read ${script.src}`));
		};
		document.body.append(script);
	});

function start(tour, read) {
	const pictureOf = path => ({ thumbnail: path, view: path, original: path });
	const source = createPhotoSource(createPhotos(read), pictureOf);
	const stage = createStage(document.querySelector('.stage'), source);
	const { sceneId, view } = currentPlace();
	stage.setTour(tour);
	stage.go(sceneId, view);
	stage.start();
	addGestures(stage);
	addVisitControls(stage, {
		planUrlOf: plan => plan.image,
		flatUrlOf: scene => scene.image,
	});
	addHistory(stage);
}

const ownCopy = readData('tour');
if (location.protocol === 'file:') start(ownCopy, readDiskCopy);
else {
	fetch('tour.json')
		.then(response => response.json())
		.catch(() => ownCopy)
		.then(tour => start(tour, readBlob));
}
