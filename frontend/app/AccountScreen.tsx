import { StyleSheet, View } from 'react-native';
import { DeleteAccountButton } from '@/src/components/account/DeleteAccountButton';
import { ProfileCard } from '@/src/components/account/ProfileCard';
import { SignOutButton } from '@/src/components/account/SignOutButton';
import { LegalLinks } from '@/src/components/billing/LegalLinks';
import { PlanCard } from '@/src/components/billing/PlanCard';
import { SimulatorButton } from '@/src/components/billing/simulator/SimulatorButton';
import { layout, Screen, ScrollBody, TabHeader } from '@/src/components/ui';

export function AccountScreen() {
  return (
    <Screen inTabs header={<TabHeader title="Account" right={<SimulatorButton />} />}>
      <ScrollBody contentContainerStyle={styles.body}>
        <ProfileCard />
        <PlanCard />
        <SignOutButton />
        <DeleteAccountButton />
        <View style={[layout.wrap, styles.links]}>
          <LegalLinks />
        </View>
      </ScrollBody>
    </Screen>
  );
}

const styles = StyleSheet.create({ body: { paddingTop: 0 }, links: { justifyContent: 'center' } });
