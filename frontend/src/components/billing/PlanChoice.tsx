import { pricePerMonth, savingPercent, type Plan, type PlanId } from '@multistop/core/subscription';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, palette, space, tones } from '@/constants/theme';
import { Button, Card, Icon, layout, Pill, PressRow, Txt, type IconName } from '../ui';
import type { Offer, PlansState } from './usePlans';
import { NO_STORE, PLAN_WORDS, showPrice } from './wording';

const NO_PLANS: Record<Exclude<PlansState, 'ready'>, [icon: IconName | null, text: string]> = {
  loading: [null, 'Getting prices from the store…'],
  offline: ['cloud-offline-outline', "You're offline. Prices appear as soon as you reconnect."],
  failed: ['alert-circle-outline', "Couldn't get prices from the store."],
  empty: ['pricetags-outline', 'The store has no plans on offer right now.'],
  noStore: ['storefront-outline', `${NO_STORE} Pro bought elsewhere works here too.`],
};

interface Props {
  offer: Offer;
  chosen: PlanId | undefined;
  current: PlanId | undefined;
  disabled: boolean;
  onChoose: (planId: PlanId) => void;
}

export function PlanChoice({ offer, chosen, current, disabled, onChoose }: Props) {
  const { state, plans, reload } = offer;
  if (state !== 'ready') {
    const [icon, text] = NO_PLANS[state];
    return (
      <Card role="status" style={styles.noPlans}>
        {icon ? (
          <Icon name={icon} size={24} />
        ) : (
          <ActivityIndicator color={tones.brand.dark} aria-hidden />
        )}
        <Txt kind="note" center>
          {text}
        </Txt>
        {(state === 'failed' || state === 'empty') && (
          <Button title="Try again" look="outlined" size="small" onPress={reload} />
        )}
      </Card>
    );
  }
  return (
    <Card role="radiogroup" aria-label="Plan" style={styles.plans}>
      {plans.map((plan) => (
        <PlanRow
          key={plan.id}
          plan={plan}
          saving={savingPercent(plan, plans)}
          isChosen={plan.id === chosen}
          isCurrent={plan.id === current}
          disabled={disabled}
          onPress={() => onChoose(plan.id)}
        />
      ))}
    </Card>
  );
}

interface RowProps {
  plan: Plan;
  saving: number;
  isChosen: boolean;
  isCurrent: boolean;
  disabled: boolean;
  onPress: () => void;
}

function PlanRow({ plan, saving, isChosen, isCurrent, ...press }: RowProps) {
  const { name, period } = PLAN_WORDS[plan.id];
  const tag = isCurrent ? 'Your plan' : saving > 0 && `Save ${saving}%`;
  const detail =
    plan.id === 'monthly' ? 'Billed every month' : `Works out at ${pricePerMonth(plan)} a month`;
  return (
    <PressRow
      {...press}
      role="radio"
      aria-checked={isChosen}
      aria-label={[name, showPrice(plan), tag, detail].filter(Boolean).join(', ')}
      style={[styles.row, isChosen && styles.chosen]}
    >
      <Icon
        name={isChosen ? 'radio-button-on' : 'radio-button-off'}
        color={isChosen ? tones.brand.dark : palette.fieldBorder}
      />
      <View style={[layout.fill, layout.wrap]}>
        <View style={styles.name}>
          <View style={layout.wrap}>
            <Txt kind="name">{name}</Txt>
            {tag && <Pill compact label={tag} tone={isCurrent ? 'notice' : 'current'} />}
          </View>
          <Txt kind="caption">{detail}</Txt>
        </View>
        <View style={styles.price}>
          <Txt kind="subheading">{plan.price}</Txt>
          <Txt kind="caption">a {period}</Txt>
        </View>
      </View>
    </PressRow>
  );
}

const styles = StyleSheet.create({
  // As tall as two plans, so that nothing moves when they arrive.
  noPlans: { minHeight: 140, alignItems: 'center', justifyContent: 'center', gap: space.sm },
  plans: { padding: space.xs, gap: space.xs },
  row: {
    minHeight: 64,
    gap: space.sm,
    paddingHorizontal: space.sm,
    borderRadius: corner.lg - space.xs,
    borderWidth: 2,
    borderColor: palette.card,
  },
  chosen: { borderColor: tones.brand.dark, backgroundColor: tones.brand.tint },
  name: { flexShrink: 1, gap: 2 },
  price: { marginLeft: 'auto', alignItems: 'flex-end', gap: 2 },
});
