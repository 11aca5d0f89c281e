import { findSightings } from '../links/sightings.js';

export default async function linkSightings({ rooms, pairs }) {
	return findSightings(rooms, pairs);
}
