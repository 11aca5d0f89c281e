import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Field, Text } from '@/components/atoms';
import { messageOf } from '@/services/dialogs';
import { Row } from '../Row/Row';
import { Sheet } from '../Sheet/Sheet';

/** One question of services/dialogs. It answers once its sheet has gone. */
export function Dialog({ dialog, onAnswered }) {
	const { t } = useTranslation();
	const { kind, title, text, options, label, check, danger } = dialog;
	const [visible, setVisible] = useState(true);
	const [typed, setTyped] = useState(dialog.value ?? '');
	const [error, setError] = useState(null);
	const answer = useRef(null);

	const close = value => {
		answer.current = value;
		setVisible(false);
	};
	const accept = async () => {
		try {
			await check?.(typed);
			close(kind === 'ask' ? typed.trim() : true);
		} catch (refusal) {
			setError(messageOf(refusal));
		}
	};

	return (
		<Sheet
			visible={visible}
			title={title}
			onClose={() => close(null)}
			onHidden={() => onAnswered(answer.current)}
			actions={
				kind !== 'choose' && (
					<>
						<Button
							grow
							title={dialog.cancelTitle ?? t('cancel')}
							onPress={() => close(null)}
						/>
						<Button
							grow
							tone={danger ? 'danger' : 'action'}
							title={dialog.confirmTitle ?? t('save')}
							onPress={accept}
						/>
					</>
				)
			}
		>
			{Boolean(text) && <Text>{text}</Text>}
			{kind === 'ask' && (
				<Field
					autoFocus
					selectTextOnFocus
					label={label}
					value={typed}
					error={error}
					returnKeyType="done"
					onChangeText={setTyped}
					onSubmitEditing={accept}
				/>
			)}
			{kind === 'choose' && (
				<View>
					{options.map(({ value, ...option }, index) => (
						<Row key={index} {...option} onPress={() => close(value)} />
					))}
				</View>
			)}
		</Sheet>
	);
}
