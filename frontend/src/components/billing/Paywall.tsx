import { isProPhase, type PlanId } from '@multistop/core/subscription';
import { useEffect, useRef, useState } from 'react';
import {
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
  type LayoutChangeEvent,
} from 'react-native';
import { space } from '@/constants/theme';
import type { ProFeature } from '@/src/hooks/useProGate';
import { selectSubscription } from '@/src/store/billing';
import { useAppSelector } from '@/src/store/hooks';
import { BarHeader, Screen } from '../ui';
import { PaywallActions } from './PaywallActions';
import { Benefits, Hero } from './Pitch';
import { PlanChoice } from './PlanChoice';
import { REMEDIES } from './remedy';
import { SimulatorButton } from './simulator/SimulatorButton';
import { StoreSheetHost } from './simulator/StoreSheetHost';
import { StandingNote } from './StandingNote';
import { useBillingActions } from './useBillingActions';
import { usePlans } from './usePlans';

/** Below this height the plans move up, so that both prices are in the first view. */
const SHORT_SCREEN = 740;
const TALL_SCREEN = 840;
/** Large text can make the pinned buttons taller than this share; then they scroll with the rest. */
const MOST_PINNED = 0.45;

export function Paywall({ feature }: { feature?: ProFeature }) {
  const actions = useBillingActions();
  const offer = usePlans();
  const subscription = useAppSelector(selectSubscription);
  const { height } = useWindowDimensions();
  const [picked, setPicked] = useState<PlanId>();
  const [pinned, setPinned] = useState(true);
  const scroll = useRef<ScrollView>(null);
  const { standing, busy } = actions;

  // The standing is explained at the top.
  useEffect(() => scroll.current?.scrollTo({ y: 0, animated: false }), [standing]);

  const held = isProPhase(standing) ? subscription : null;
  const billedPlanId = held?.nextPlanId ?? held?.planId;
  const plan = offer.plans.find(({ id }) => id === (picked ?? billedPlanId)) ?? offer.plans[0];
  const buttons = <PaywallActions actions={actions} plan={plan} billedPlanId={billedPlanId} />;
  const isShort = height < SHORT_SCREEN;
  const isRoomy = height >= TALL_SCREEN && standing === 'free';

  function unpinIfTall({ nativeEvent }: LayoutChangeEvent) {
    // Never for a message, which would then be out of sight.
    if (!actions.outcome && nativeEvent.layout.height > height * MOST_PINNED) setPinned(false);
  }

  return (
    <Screen
      header={
        <BarHeader
          closes
          title="Multistop Pro"
          right={<SimulatorButton onClosed={offer.reload} />}
        />
      }
      footer={pinned && <View onLayout={unpinIfTall}>{buttons}</View>}
    >
      <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={styles.body}>
        {standing !== 'free' && <StandingNote />}
        {(standing === 'free' || !isShort) && <Hero feature={feature} roomy={isRoomy} />}
        {!isShort && <Benefits feature={feature} />}
        {!REMEDIES[standing] && (
          <PlanChoice
            offer={offer}
            chosen={plan?.id}
            current={held?.planId}
            disabled={busy !== null}
            onChoose={setPicked}
          />
        )}
        {!pinned && buttons}
        {isShort && <Benefits feature={feature} />}
      </ScrollView>
      <StoreSheetHost />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { flexGrow: 1, padding: space.lg, gap: space.md } });
