import type { Delivery, ThreadMessage } from '@multistop/core/sync';
import { Pressable, StyleSheet, View } from 'react-native';
import { corner, depth, palette, space, tones } from '@/constants/theme';
import { showTime } from '@/src/services/device/locale';
import { Icon, layout, Txt, type IconName } from '../ui';

const DELIVERY_LOOKS: Record<Delivery, { label: string; icon: IconName; color: string }> = {
  queued: { label: 'Queued', icon: 'time-outline', color: palette.supporting },
  sent: { label: 'Sent', icon: 'checkmark-outline', color: palette.supporting },
  failed: { label: 'Failed. Tap to retry', icon: 'alert-circle-outline', color: tones.failed.dark },
};

interface Props {
  message: ThreadMessage;
  onRetry: () => void;
}

export function MessageBubble({ message: { body, fromAgent, sentAt, delivery }, onRetry }: Props) {
  const failed = delivery === 'failed';
  const { label, icon, color } = DELIVERY_LOOKS[delivery];
  const Frame = failed ? Pressable : View;
  return (
    <Frame
      testID="message"
      {...(failed && { role: 'button', onPress: onRetry })}
      style={[styles.message, !fromAgent && styles.own]}
    >
      <View style={[styles.bubble, fromAgent ? styles.agentBubble : styles.ownBubble]}>
        <Txt selectable={!failed} color={fromAgent ? palette.ink : palette.onDark}>
          {body}
        </Txt>
      </View>
      <View style={layout.wrap}>
        <Txt kind="caption">{fromAgent ? `Support · ${showTime(sentAt)}` : showTime(sentAt)}</Txt>
        {!fromAgent && (
          <>
            <Icon name={icon} size={14} color={color} />
            <Txt kind="caption" color={color}>
              {label}
            </Txt>
          </>
        )}
      </View>
    </Frame>
  );
}

const styles = StyleSheet.create({
  message: { alignItems: 'flex-start', gap: space.xs, paddingBottom: space.md },
  own: { alignItems: 'flex-end' },
  bubble: { maxWidth: '85%', borderRadius: corner.lg, padding: space.md },
  agentBubble: { backgroundColor: palette.card, boxShadow: depth.resting },
  ownBubble: { backgroundColor: tones.brand.dark },
});
