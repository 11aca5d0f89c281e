import { findSightings } from '../links/sightings.js';

export default async function linkSightings({ frames, pairs }) {
	return findSightings(frames, pairs);
}
