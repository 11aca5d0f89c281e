import { v7 as timeOrderedId } from 'uuid';
import * as files from './files';

/**
 * Shots between the camera and the media table. The camera's own file is
 * temporary, so each waits in `shots/<property>/<id>/`, where it outlasts the app.
 */
export class WaitingShots {
	#root;

	constructor(accountFolder) {
		this.#root = `${accountFolder}/shots`;
	}

	/** Gives the shot's folder. A phone only renames the file, which takes no space. */
	async keep({ propertyId, uri, ...details }) {
		const folder = `${this.#root}/${propertyId}/${timeOrderedId()}`;
		await files.moveIn(uri, `${folder}/shot`);
		// On a full disk the picture matters more than its labels.
		await files
			.writeText(`${folder}/details.json`, JSON.stringify(details))
			.catch(() => {});
		return folder;
	}

	uriIn(folder) {
		return files.uriOf(`${folder}/shot`);
	}

	/** `{folder, propertyId, room, lens, mode}` for each, in the order shot. */
	async list(propertyId) {
		const shots = [];
		const ids = propertyId ? [propertyId] : await files.list(this.#root);
		for (const id of ids) {
			for (const name of await files.list(`${this.#root}/${id}`)) {
				const folder = `${this.#root}/${id}/${name}`;
				if (!(await files.exists(`${folder}/shot`))) continue;
				const details = await files
					.readText(`${folder}/details.json`)
					.then(JSON.parse)
					.catch(() => ({}));
				shots.push({ ...details, propertyId: id, folder });
			}
		}
		return shots;
	}

	removeProperty(propertyId) {
		return files.remove(`${this.#root}/${propertyId}`);
	}
}
