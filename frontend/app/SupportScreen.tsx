import { useFocusEffect } from '@react-navigation/native';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '@/constants/theme';
import { Composer } from '@/src/components/support/Composer';
import { Conversation } from '@/src/components/support/Conversation';
import { Banner, BlankSlate, Screen, ScrollBody, TabHeader } from '@/src/components/ui';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { chatOpenChanged, retrySync, selectThread, sendMessage } from '@/src/store/sync';

export function SupportScreen() {
  const dispatch = useAppDispatch();
  const thread = useAppSelector(selectThread);
  const cutOff = useAppSelector(
    ({ device, sync }) => !device.online || sync.trouble === 'unreachable',
  );

  useFocusEffect(
    useCallback(() => {
      dispatch(chatOpenChanged(true));
      return () => void dispatch(chatOpenChanged(false));
    }, [dispatch]),
  );

  return (
    <Screen
      inTabs
      header={<TabHeader title="Support" subtitle="Questions, feedback and feature requests" />}
      footer={<Composer onSend={(body) => dispatch(sendMessage(body))} />}
    >
      {cutOff && (
        <Banner
          tone="caution"
          icon="cloud-offline-outline"
          text="No connection. Your messages will go when it returns."
          style={styles.offline}
        />
      )}
      {thread.length > 0 ? (
        <Conversation thread={thread} onRetry={() => dispatch(retrySync())} />
      ) : (
        <ScrollBody>
          <BlankSlate
            icon="chatbubbles-outline"
            title="How can we help?"
            message="Ask a question or tell us what would make your day easier. The reply appears here."
          />
        </ScrollBody>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  offline: { marginHorizontal: space.lg, marginBottom: space.sm },
});
