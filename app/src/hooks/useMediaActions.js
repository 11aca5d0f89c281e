import { distinctRooms, parseNote } from '@tours/core/media/items';
import ArrowUpToLine from 'lucide-react-native/icons/arrow-up-to-line';
import FolderInput from 'lucide-react-native/icons/folder-input';
import Pencil from 'lucide-react-native/icons/pencil';
import Plus from 'lucide-react-native/icons/plus';
import Star from 'lucide-react-native/icons/star';
import Tag from 'lucide-react-native/icons/tag';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { ask, choose, confirm, notify, notifyError } from '@/services/dialogs';
import { useStore } from '@/store';
import { HandOverStore } from '@/store/HandOverStore';
import { MediaGridStore } from '@/store/MediaGridStore';
import { MediaStore } from '@/store/MediaStore';
import { PropertyStore } from '@/store/PropertyStore';

const TYPE_ONE = Symbol('type a room');

/**
 * What can be done to a list of items, in the grid and in the viewer alike.
 * Each action asks what it needs, shows its own failure, and gives true if done.
 */
export function useMediaActions(propertyId) {
	const { t } = useTranslation('media');
	const media = useStore(MediaStore);
	const grid = useStore(MediaGridStore, propertyId);
	const handOver = useStore(HandOverStore);
	const properties = useStore(PropertyStore);

	const askNote = (field, value) =>
		ask({
			title: t(`${field}.edit`),
			label: t(`${field}.label`),
			value,
			check: text => parseNote(field, text),
		});

	async function annotate(items, field, text) {
		if (text === null) return false;
		await media.annotate(items, field, text);
		return true;
	}

	async function tag(items) {
		const missing = new Set(grid.missingRooms);
		const picked = await choose({
			title: t('room.tag'),
			options: [
				...distinctRooms([...grid.rooms, t('room.front')]).map(room => ({
					value: room,
					title: room,
					detail: missing.has(room) && t('room.noPhoto'),
				})),
				{ value: TYPE_ONE, title: t('room.other'), icon: Plus },
				items.some(({ room }) => room) && {
					value: '',
					title: t('room.none'),
					icon: X,
				},
			].filter(Boolean),
		});
		const room = picked === TYPE_ONE ? await askNote('room') : picked;
		return annotate(items, 'room', room);
	}

	const caption = async items =>
		annotate(items, 'caption', await askNote('caption', items[0].caption));

	async function cover([item]) {
		await media.setCover(item);
		notify(t('coverSet'));
		return true;
	}

	async function putFirst(items) {
		await media.putFirst(items);
		return true;
	}

	async function move(items) {
		const others = properties.all.filter(({ id }) => id !== propertyId);
		const target = await choose({
			title: t('move.title'),
			text: others.length === 0 && t('move.nowhere'),
			options: others.map(property => ({
				value: property,
				title: property.name,
				detail: property.address,
			})),
		});
		if (!target) return false;
		await media.moveTo(items, target.id);
		notify(t('move.done', { count: items.length, name: target.name }));
		return true;
	}

	async function more(items) {
		const isOne = items.length === 1;
		const action = await choose({
			title: t('more'),
			options: [
				{ value: tag, title: t('room.tag'), icon: Tag },
				isOne && { value: caption, title: t('caption.edit'), icon: Pencil },
				isOne && { value: cover, title: t('useAsCover'), icon: Star },
				{ value: putFirst, title: t('putFirst'), icon: ArrowUpToLine },
				{ value: move, title: t('move.title'), icon: FolderInput },
			].filter(Boolean),
		});
		return action ? action(items) : false;
	}

	async function share(items) {
		const mayGo =
			items.every(({ type }) => type === 'photo') ||
			(await confirm({
				title: t('pack.videoTitle'),
				text: t('pack.videoNote'),
				confirmTitle: t('share'),
			}));
		return mayGo && handOver.share(items);
	}

	async function remove(items) {
		const undo = await media.remove(items);
		notify(t('deleted', { count: items.length }), {
			action: { title: t('undo'), onPress: () => undo().catch(notifyError) },
		});
		return true;
	}

	const shown = action => items => action(items).catch(notifyError);
	return {
		tag: shown(tag),
		more: shown(more),
		share: shown(share),
		remove: shown(remove),
	};
}
