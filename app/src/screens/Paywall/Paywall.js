import { useMutation, useQuery } from '@tanstack/react-query';
import { isPro } from '@tours/core/plan';
import FileArchive from 'lucide-react-native/icons/file-archive';
import Layers from 'lucide-react-native/icons/layers';
import Link from 'lucide-react-native/icons/link';
import { observer } from 'mobx-react-lite';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, Spinner, Text } from '@/components/atoms';
import { Notice, Row } from '@/components/molecules';
import { Page } from '@/components/template';
import { createBilling } from '@/services/billing/createBilling';
import { messageOf, notify } from '@/services/dialogs';
import { useWorkspace } from '@/store';
import { BillingStore } from '@/store/BillingStore';
import { Offers } from './Offers';
import { SmallPrint } from './SmallPrint';

const benefits = { tours: Layers, publish: Link, export: FileArchive };

export const Paywall = observer(function Paywall({ navigation, route }) {
	const { t } = useTranslation('paywall');
	const workspace = useWorkspace();
	const [billing] = useState(
		() => workspace?.store(BillingStore).service ?? createBilling(null),
	);
	const [chosenId, setChosenId] = useState(null);
	const reason = route.params?.reason;
	const hasPro =
		workspace && isPro(workspace.session.user, workspace.records.now());

	// However Pro arrives: bought, restored, approved later, or owned already.
	useEffect(() => {
		if (!hasPro) return;
		notify(t('purchased'));
		navigation.goBack();
	}, [hasPro, navigation, t]);

	const offers = useQuery({
		queryKey: ['offers'],
		queryFn: () => billing.getOffers(),
		networkMode: 'always',
	});
	const offerId = chosenId ?? offers.data?.[0].id;
	const order = useMutation({ mutationFn: place => place() });
	const restore = async () => {
		await billing.restore();
		return 'nothingToRestore';
	};
	const outcome = order.data === 'purchased' ? 'notActive' : order.data;
	const problem = order.error
		? messageOf(order.error)
		: !hasPro && outcome && t(outcome);

	const actions = workspace ? (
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
				disabled={!offerId}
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
			{offers.isPending && <Spinner />}
			{offers.data && (
				<Offers
					offers={offers.data}
					selectedId={offerId}
					onSelect={setChosenId}
				/>
			)}
			{!offers.data && offers.error && (
				<Notice
					tone="attention"
					text={messageOf(offers.error)}
					action={{ title: t('retry'), onPress: () => offers.refetch() }}
				/>
			)}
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
			<SmallPrint />
		</Page>
	);
});
