import { useMutation, useQuery } from '@tanstack/react-query';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Spinner, Text, Touchable } from '@/components/atoms';
import { Notice, Row } from '@/components/molecules';
import { Page } from '@/components/template';
import { LocalBillingService } from '@/services/billing/LocalBillingService';
import { messageOf, notify } from '@/services/dialogs';
import { useWorkspace } from '@/store';
import { styles } from './styles';

const benefits = { tours: Layers, publish: Link, export: FileArchive };

function Offer({ offer, isSelected, onPress }) {
	const { t } = useTranslation('paywall');
	const color = isSelected ? 'ground' : 'ink';
	return (
		<Touchable
			role="radio"
			aria-checked={isSelected}
			onPress={onPress}
			style={[styles.offer, isSelected && styles.selected]}
		>
			<Text variant="heading" color={color}>
				{t(offer.id)}
			</Text>
			<Text color={color}>
				{t(`${offer.id}Price`, { price: offer.priceText })}
			</Text>
		</Touchable>
	);
}

export function Paywall({ navigation, route }) {
	const { t } = useTranslation('paywall');
	const session = useWorkspace()?.session;
	const billing = useMemo(() => new LocalBillingService(session), [session]);
	const [offerId, setOfferId] = useState('monthly');
	const reason = route.params?.reason;

	const offers = useQuery({
		queryKey: ['offers'],
		queryFn: () => billing.getOffers(),
		networkMode: 'always',
	});
	const order = useMutation({
		mutationFn: run => run(),
		onSuccess: outcome => {
			if (outcome !== 'purchased') return;
			notify(t('purchased'));
			navigation.goBack();
		},
	});
	const restore = async () =>
		(await billing.restore()).plan === 'pro' ? 'purchased' : 'nothingToRestore';
	const problem = order.error
		? messageOf(order.error)
		: order.data !== 'purchased' && order.data && t(order.data);

	const actions = session ? (
		<>
			<Button
				grow
				title={t('restore')}
				disabled={order.isPending}
				onPress={() => order.mutate(restore)}
			/>
			<Button
				grow
				tone="action"
				title={t('subscribe')}
				busy={order.isPending}
				onPress={() => order.mutate(() => billing.purchase(offerId))}
			/>
		</>
	) : (
		<Button
			grow
			tone="action"
			title={t('signInFirst')}
			onPress={() => navigation.navigate('SignIn', { next: 'Paywall' })}
		/>
	);

	return (
		<Page scroll title={t('title')} actions={actions}>
			{Boolean(problem) && <Notice tone="attention" text={problem} />}
			{reason && <Text variant="strong">{t(`reason.${reason}`)}</Text>}
			<View>
				{Object.entries(benefits).map(([key, icon]) => (
					<Row
						key={key}
						icon={icon}
						title={t(key)}
						detail={t(`${key}Detail`)}
					/>
				))}
			</View>
			{offers.isPending && <Spinner />}
			<View role="radiogroup" style={styles.offers}>
				{offers.data?.map(offer => (
					<Offer
						key={offer.id}
						offer={offer}
						isSelected={offer.id === offerId}
						onPress={() => setOfferId(offer.id)}
					/>
				))}
			</View>
		</Page>
	);
}
