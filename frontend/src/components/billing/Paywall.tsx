import { isProPhase, type PlanId } from '@multistop/core/subscription';
import { useEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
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

/** Below this height the plans come before the benefits, so that a price is in the first view. */
const SHORT_SCREEN = 740;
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
  useEffect(() => scroll.current?.scrollTo({ y: 0 }), [standing]);

  const held = isProPhase(standing) ? subscription : null;
  const billedPlanId = held?.nextPlanId ?? held?.planId;
  const plan = offer.plans.find(({ id }) => id === (picked ?? billedPlanId)) ?? offer.plans[0];
  const buttons = <PaywallActions actions={actions} plan={plan} billedPlanId={billedPlanId} />;
  const isShort = height < SHORT_SCREEN;

  return (
    <Screen
      header={
        <BarHeader
          closes
          title="Multistop Pro"
          right={<SimulatorButton onClosed={offer.reload} />}
        />
      }
      footer={
        pinned && (
          <View
            onLayout={({ nativeEvent }) =>
              setPinned(nativeEvent.layout.height <= height * MOST_PINNED)
            }
          >
            {buttons}
          </View>
        )
      }
    >
      <ScrollView ref={scroll} tabIndex={0} contentContainerStyle={styles.body}>
        {standing !== 'free' && <StandingNote />}
        <Hero feature={feature} />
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
        {isShort && <Benefits feature={feature} />}
        {!pinned && buttons}
      </ScrollView>
      <StoreSheetHost />
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { padding: space.lg, gap: space.md } });
