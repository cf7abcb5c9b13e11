import type { Plan } from '@multistop/core/subscription';
import { View } from 'react-native';
import { Banner, Button, IconTile, layout, ModalSheet, Txt } from '../../ui';
import { PLAN_WORDS, showPrice } from '../wording';

interface Props {
  plan: Plan;
  changesPlan: boolean;
  onClose: (confirmed: boolean) => void;
}

export function CheckoutSheet({ plan, changesPlan, onClose }: Props) {
  return (
    <ModalSheet title="Simulated store" onClose={() => onClose(false)}>
      <View style={layout.columns}>
        <IconTile icon="storefront-outline" />
        <View style={layout.fill}>
          <Txt kind="name">Multistop Pro · {PLAN_WORDS[plan.id].name}</Txt>
          <Txt>{showPrice(plan)}</Txt>
          <Txt kind="note">Starts {changesPlan ? 'at your next renewal' : 'today'}</Txt>
        </View>
      </View>
      <Banner tone="notice" text="This purchase is simulated. No money moves." />
      <Button title="Confirm purchase" onPress={() => onClose(true)} />
      <Button title="Cancel" look="outlined" tone="quiet" onPress={() => onClose(false)} />
    </ModalSheet>
  );
}
