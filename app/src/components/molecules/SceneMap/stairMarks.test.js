import ArrowDown from 'lucide-react-native/icons/arrow-down';
import ArrowUp from 'lucide-react-native/icons/arrow-up';
import { stairMarks } from './stairMarks';

test('a proposal between floors is marked on both, inside the map', () => {
	const scene = (id, floorId) => ({ id, name: id, floorId });
	const contents = {
		floors: [{ id: 'ground' }, { id: 'first' }],
		scenes: [
			scene('hall', 'ground'),
			scene('den', 'ground'),
			scene('landing', 'first'),
		],
	};
	const proposals = ['den', 'landing'].map(id => ({
		id,
		a: { sceneId: 'hall' },
		b: { sceneId: id },
	}));
	const marksFor = (...pins) =>
		stairMarks(contents, proposals, pins, { width: 300, height: 300 });

	const below = marksFor(
		{ id: 'hall', x: 290, y: 10 },
		{ id: 'den', x: 50, y: 200 },
	);
	expect(below).toMatchObject([{ name: 'landing', icon: ArrowUp }]);
	expect(below[0].x).toBeLessThan(290);
	expect(below[0].y).toBeGreaterThan(10);
	expect(marksFor({ id: 'landing', x: 150, y: 150 })).toMatchObject([
		{ name: 'hall', icon: ArrowDown },
	]);
});
