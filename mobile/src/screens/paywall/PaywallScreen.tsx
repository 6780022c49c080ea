import { useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import { useIsSubscriber } from '../../api/account';
import { usePlansQuery } from '../../api/entitlements';
import { OFFLINE_MESSAGE } from '../../api/errorMessages';
import { useIsOnline } from '../../api/network';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Notice } from '../../components/Notice';
import { ScrollScreen } from '../../components/Screen';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextLink } from '../../components/TextLink';
import { formatCurrency } from '../../format/number';
import type { ScreenProps } from '../../navigation/routes';
import type { Plan } from '../../services/billing';
import { playHaptic } from '../../services/haptics';
import { spacing } from '../../theme';
import { LegalLinks } from './LegalLinks';
import { PlanList } from './PlanList';
import { PlusBenefits, PlusHero } from './PlusSummary';
import { SubscriptionStatus } from './SubscriptionStatus';
import { useCheckout } from './useCheckout';

/** On a shorter screen the benefits would hide the plans, so the plans come first. */
const MIN_TALL_SCREEN_HEIGHT = 700;

export function PaywallScreen({ navigation }: ScreenProps<'Paywall'>) {
  const checkout = useCheckout();
  const isBusy = checkout.isBuying || checkout.isRestoring;
  if (!useIsSubscriber() || isBusy) return <PlanOffer checkout={checkout} isBusy={isBusy} />;
  return (
    <ScrollScreen
      testID="paywall-screen"
      header={<Header leading="close" />}
      contentStyle={styles.content}
      footer={
        <>
          <Button label="Done" onPress={() => navigation.goBack()} />
          <LegalLinks />
        </>
      }
    >
      <PlusHero tagline="Everything is unlocked." />
      <SubscriptionStatus />
      <PlusBenefits />
    </ScrollScreen>
  );
}

interface OfferProps {
  checkout: ReturnType<typeof useCheckout>;
  isBusy: boolean;
}

function PlanOffer({ checkout, isBusy }: OfferProps) {
  const isOnline = useIsOnline();
  const isTall = useWindowDimensions().height >= MIN_TALL_SCREEN_HEIGHT;
  const plansQuery = usePlansQuery();
  const [selectedProductId, setSelectedProductId] = useState<string>();
  const plans = plansQuery.data ?? [];
  const plan = plans.find(({ productId }) => productId === selectedProductId) ?? plans[0];

  function selectPlan({ productId }: Plan) {
    if (isBusy) return;
    playHaptic('selection');
    setSelectedProductId(productId);
  }

  const restoreLink = (
    <Row style={styles.restoreLink}>
      <TextLink
        label={checkout.isRestoring ? 'Restoring…' : 'Restore'}
        isDisabled={isBusy || !isOnline}
        onPress={checkout.restorePurchases}
      />
    </Row>
  );
  const footer = (
    <>
      {checkout.notice && <Notice {...checkout.notice} />}
      <Button
        label={
          plan
            ? `Subscribe for ${formatCurrency(plan.price, plan.currency)} a ${plan.period}`
            : 'Subscribe'
        }
        isLoading={checkout.isBuying}
        isDisabled={!plan || !isOnline || checkout.isRestoring}
        onPress={() => plan && checkout.buyPlan(plan.productId)}
      />
      <Text variant="footnote" color="textTertiary" align="center" style={styles.terms}>
        {isOnline ? 'Renews until you cancel in your store account.' : OFFLINE_MESSAGE}
      </Text>
      <LegalLinks />
    </>
  );
  return (
    <ScrollScreen
      testID="paywall-screen"
      header={<Header leading="close" actions={restoreLink} />}
      contentStyle={styles.content}
      footer={footer}
    >
      <PlusHero tagline="See what is behind every score." />
      {isTall && <PlusBenefits />}
      <PlanList query={plansQuery} selectedPlan={plan} onSelect={selectPlan} />
      {!isTall && <PlusBenefits />}
    </ScrollScreen>
  );
}

const styles = StyleSheet.create({
  content: { gap: spacing.md, paddingTop: 0 },
  terms: { marginBottom: -spacing.md },
  restoreLink: { paddingRight: spacing.xs },
});
