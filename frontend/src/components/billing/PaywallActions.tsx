import { isProPhase, SIMULATED_STORE, type Plan, type PlanId } from '@multistop/core/subscription';
import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { space } from '@/constants/theme';
import { selectStoreName } from '@/src/store/billing';
import { useAppSelector } from '@/src/store/hooks';
import { Banner, Button, layout, Txt } from '../ui';
import { LegalLinks } from './LegalLinks';
import { REMEDIES } from './remedy';
import type { BillingActions } from './useBillingActions';
import { PLAN_WORDS, showPrice } from './wording';

interface Props {
  actions: BillingActions;
  plan: Plan | undefined;
  /** The plan that a subscriber's next renewal is on. */
  billedPlanId: PlanId | undefined;
}

/** The main button, the terms that it commits to, and the links that the stores require. */
export function PaywallActions({ actions, plan, billedPlanId }: Props) {
  const navigation = useNavigation();
  const simulated = useAppSelector(selectStoreName) === SIMULATED_STORE;
  const { standing, busy, outcome } = actions;
  const remedy = REMEDIES[standing];
  const isPro = isProPhase(standing);
  const sells = !remedy && (!isPro || (plan !== undefined && plan.id !== billedPlanId));

  function mainButton() {
    if (remedy) return { title: remedy.title, onPress: actions[remedy.task] };
    if (!sells) return { title: 'Done', onPress: () => navigation.goBack() };
    if (!plan) return { title: 'Buy', disabled: true };
    const failed = outcome?.task === 'buy' && outcome.tone === 'failed';
    const verb = isPro ? 'Switch to' : failed ? 'Retry for' : 'Buy for';
    return { title: `${verb} ${showPrice(plan)}`, onPress: () => actions.buy(plan.id) };
  }

  const terms = [
    sells && isPro && 'Starts at your next renewal, with nothing to pay today.',
    sells && plan
      ? `Renews every ${PLAN_WORDS[plan.id].period} until you cancel in the store, at least 24 hours before a renewal.`
      : 'Subscriptions renew automatically until cancelled in the store.',
    simulated && 'Simulated store: no money moves.',
  ];

  return (
    <View style={styles.actions}>
      {outcome && <Banner tone={outcome.tone} text={outcome.text} />}
      <Button
        size="large"
        busy={busy !== null && busy !== 'restore'}
        disabled={busy === 'restore'}
        {...mainButton()}
      />
      <Txt kind="caption" center>
        {terms.filter(Boolean).join(' ')}
      </Txt>
      <View style={[layout.wrap, styles.links]}>
        <Button
          title="Restore"
          look="text"
          size="small"
          busy={busy === 'restore'}
          disabled={busy !== null && busy !== 'restore'}
          onPress={actions.restore}
          style={styles.restore}
        />
        <LegalLinks />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: space.sm },
  links: { justifyContent: 'center', marginVertical: -space.sm },
  restore: { minWidth: 88 },
});
