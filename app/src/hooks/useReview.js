import { useNavigation } from '@react-navigation/native';
import { recordSchemas } from '@tours/core/records';
import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { confirm, notifyError } from '@/services/dialogs';

export const nameErrorOf = ({ name }) =>
	name?.trim()
		? recordSchemas.scene.shape.name.safeParse(name).error?.issues[0].message
		: undefined;

/**
 * What both reviews do with their pending scenes. Once they are being saved or
 * discarded, `scenes` holds still, so the screen leaves as it last looked.
 */
export function useReview(imports, pending) {
	const { t } = useTranslation('importing');
	const navigation = useNavigation();
	const [leaving, setLeaving] = useState(null);
	const isFinishing = useRef(false);
	const plan = leaving?.plan ?? (imports.isLoaded ? imports.plan(pending) : []);

	async function finish(action) {
		if (isFinishing.current) return;
		isFinishing.current = true;
		setLeaving({ plan, pending });
		try {
			await action();
			if (navigation.isFocused()) navigation.goBack();
		} catch (error) {
			isFinishing.current = false;
			setLeaving(null);
			notifyError(error);
		}
	}

	async function mayDiscard(scenes) {
		const hasCapture = scenes.some(({ source }) => source !== 'import');
		if (!hasCapture && scenes.length === 1) return true;
		return confirm({
			title: t('discardTitle', { count: scenes.length }),
			text: t(hasCapture ? 'discardCapture' : 'discardImport'),
			confirmTitle: t('discard'),
			danger: true,
		});
	}

	return {
		scenes: leaving?.pending ?? pending,
		plan,
		isLeaving: leaving !== null,
		change: (scene, fields) =>
			imports.change(scene.id, fields).catch(notifyError),
		save: () => finish(() => imports.save(pending)),

		/** Resolves to false if the user says no. The last scene closes the review. */
		async discard(scenes) {
			if (!(await mayDiscard(scenes))) return false;
			const action = () => imports.discard(scenes);
			await (scenes.length === pending.length
				? finish(action)
				: action().catch(notifyError));
			return true;
		},
	};
}
