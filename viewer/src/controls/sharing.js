import { addressOf } from '../pages/address.js';
import { iconButton } from './dom.js';
import { words } from './words.js';

/** Adds sharing to a branded page's contact bar. An unbranded page has neither. */
export function addSharing(stage, tell) {
	async function share() {
		const url = addressOf(stage);
		try {
			if (navigator.share) {
				await navigator.share({ title: stage.tour.title, url });
			} else {
				await navigator.clipboard.writeText(url);
				tell(words.copied);
			}
		} catch (error) {
			if (error.name !== 'AbortError') tell(words.notCopied);
		}
	}
	document
		.querySelector('footer')
		?.append(iconButton('share', words.share, share));
}
