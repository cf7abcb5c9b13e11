import { refusedEntries, unsyncedCount } from '@multistop/core/sync';
import { createSelector } from '@reduxjs/toolkit';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { showCount } from '@/src/services/device/locale';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { retrySync } from '@/src/store/sync';
import type { RootState } from '@/src/store/types';
import { Banner } from '../ui';

const FIRST_PULL = { tone: 'notice', text: 'Loading your routes…' } as const;

/** Nothing while sync is keeping up, so that the list doesn't jump after every edit. */
const selectNotice = createSelector(
  [
    ({ replica }: RootState) => replica,
    ({ device }: RootState) => device.online,
    ({ sync }: RootState) => sync.trouble,
  ],
  (replica, online, trouble) => {
    const refused = refusedEntries(replica);
    if (refused[0]) {
      const route = replica.routes[refused[0].scope]?.route;
      const what = showCount(refused.length, 'change') + (route ? ` to “${route.name}”` : '');
      const text = `The server refused ${what}, kept on this phone only. ${refused[0].refusal}`;
      return { tone: 'failed', text } as const;
    }
    if (online && !trouble) return replica.cursor === null ? FIRST_PULL : null;

    const count = unsyncedCount(replica);
    const cause = online ? "Can't sync right now." : "You're offline.";
    if (count > 0) {
      const text = `${cause} ${showCount(count, 'change')} saved on this phone, not synced yet.`;
      return { tone: 'caution', text } as const;
    }
    if (replica.cursor !== null) return null;
    return { tone: 'caution', text: `${cause} Any routes you have will load later.` } as const;
  },
);

export function SyncNotice() {
  const dispatch = useAppDispatch();
  const notice = useAppSelector(selectNotice);
  const online = useAppSelector(({ device }) => device.online);
  if (!notice) return null;
  const retry = { title: 'Retry', onPress: () => dispatch(retrySync()) };
  const loading = notice === FIRST_PULL;
  return (
    <Banner
      {...notice}
      icon={loading ? 'cloud-download-outline' : 'cloud-offline-outline'}
      action={online && !loading ? retry : undefined}
      style={styles.notice}
    />
  );
}

const styles = StyleSheet.create({
  notice: { marginHorizontal: space.lg, marginBottom: space.sm },
});
