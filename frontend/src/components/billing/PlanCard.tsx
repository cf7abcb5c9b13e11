import { isProPhase, isRunning } from '@multistop/core/subscription';
import { useNavigation } from '@react-navigation/native';
import { selectSubscription } from '@/src/store/billing';
import { useAppSelector } from '@/src/store/hooks';
import { Banner, Button, Card, Txt } from '../ui';
import { REMEDIES } from './remedy';
import { StoreSheetHost } from './simulator/StoreSheetHost';
import { StandingNote } from './StandingNote';
import { useBillingActions } from './useBillingActions';
import { PLAN_WORDS } from './wording';

/** The plan on the Account screen, with whatever can be done about it. */
export function PlanCard() {
  const navigation = useNavigation();
  const actions = useBillingActions();
  const subscription = useAppSelector(selectSubscription);
  const { standing, busy, outcome } = actions;
  const running = isRunning(subscription) ? subscription : null;
  const remedy = REMEDIES[standing];
  const openPaywall = () => navigation.navigate('Paywall');

  return (
    <Card title={running ? `Pro · ${PLAN_WORDS[running.planId].name}` : 'Your plan'}>
      <StandingNote />
      {standing === 'free' && (
        <Txt kind="note">Pro adds importing from Excel or CSV, and territories.</Txt>
      )}
      {outcome && <Banner tone={outcome.tone} text={outcome.text} />}
      {remedy && (
        <Button title={remedy.title} busy={busy === remedy.task} onPress={actions[remedy.task]} />
      )}
      {!remedy && !running && (
        <Button title={subscription ? 'Resubscribe' : 'Upgrade to Pro'} onPress={openPaywall} />
      )}
      {!remedy && isProPhase(standing) && (
        <Button title="Change plan" look="outlined" onPress={openPaywall} />
      )}
      {running && <Button title="Manage subscription" look="outlined" onPress={actions.manage} />}
      <Button
        title="Restore"
        look="text"
        size="small"
        busy={busy === 'restore'}
        onPress={actions.restore}
      />
      <StoreSheetHost />
    </Card>
  );
}
