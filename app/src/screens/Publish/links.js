import Clipboard from '@react-native-clipboard/clipboard';
import { notify } from '@/services/dialogs';

export function copy(text, confirmation) {
	Clipboard.setString(text);
	notify(confirmation);
}

export const roomLink = (url, sceneId) => `${url}?room=${sceneId}`;

// A fixed title, so that no text of the user's can become markup on their site.
export const embedCode = url =>
	`<iframe src="${url}" title="360° tour" style="width:100%;height:520px;border:0" allow="fullscreen; accelerometer; gyroscope" loading="lazy"></iframe>`;
