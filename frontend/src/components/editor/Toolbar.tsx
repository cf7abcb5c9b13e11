import { LOCKED_MESSAGE, setLocked } from '@multistop/core/route';
import { useNavigation } from '@react-navigation/native';
import { memo, useDeferredValue } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { corner, palette, space, tones } from '@/constants/theme';
import { useProGate } from '@/src/hooks/useProGate';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { selectOptimizing } from '@/src/store/optimizing';
import { optimizeRoute } from '@/src/store/planRoute';
import { editRoute } from '@/src/store/routes';
import { Icon, Tap, Txt, type IconName } from '../ui';

export const Toolbar = memo(function Toolbar({
  routeId,
  locked,
}: {
  routeId: string;
  locked: boolean;
}) {
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const gate = useProGate();
  const optimizing = useAppSelector((state) => selectOptimizing(state, routeId).running);

  // The stops get the screen's first frame, with the toolbar's place kept.
  const opening = useDeferredValue(false, true);
  if (opening) return <View style={styles.toolbar} />;

  const proTool = (feature: 'Import' | 'Territory', icon: IconName) => (
    <Tool
      title={feature}
      icon={icon}
      pro={gate.access === 'locked'}
      onPress={() => {
        if (locked) dispatch(noticeShown(LOCKED_MESSAGE));
        else gate.open(feature, routeId);
      }}
    />
  );
  return (
    <View role="toolbar" style={styles.toolbar}>
      <Tool
        title="Optimize"
        icon="flash-outline"
        busy={optimizing}
        onPress={() => dispatch(optimizeRoute(routeId))}
      />
      <Tool
        title={locked ? 'Unlock' : 'Lock'}
        icon={locked ? 'lock-closed' : 'lock-open-outline'}
        onPress={() => dispatch(editRoute(routeId, (doc) => setLocked(doc, !locked)))}
      />
      <Tool
        title="Settings"
        icon="options-outline"
        onPress={() => navigation.navigate('RouteSettings', { routeId })}
      />
      {gate.access !== 'hidden' && proTool('Import', 'document-text-outline')}
      {gate.access !== 'hidden' && proTool('Territory', 'shapes-outline')}
    </View>
  );
});

interface ToolProps {
  title: string;
  icon: IconName;
  onPress: () => void;
  busy?: boolean;
  pro?: boolean;
}

function Tool({ title, icon, onPress, busy = false, pro }: ToolProps) {
  return (
    <Tap
      aria-label={pro ? `${title}, Pro` : title}
      aria-busy={busy}
      onPress={onPress}
      style={styles.tool}
    >
      <View style={styles.icon}>
        {busy ? (
          <ActivityIndicator color={tones.brand.dark} aria-hidden />
        ) : (
          <Icon name={icon} size={22} color={tones.brand.dark} />
        )}
        {pro && (
          <Txt kind="tag" color={tones.current.dark} allowFontScaling={false} style={styles.pro}>
            Pro
          </Txt>
        )}
      </View>
      <Txt kind="tag" numberOfLines={1} adjustsFontSizeToFit>
        {title}
      </Txt>
    </Tap>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    flexDirection: 'row',
    minHeight: 53,
    paddingHorizontal: space.xs,
    borderBottomWidth: 1,
    borderBottomColor: palette.hairline,
  },
  tool: { flex: 1, alignItems: 'center', justifyContent: 'center', gap: 2 },
  icon: { height: 24, flexDirection: 'row', alignItems: 'center', gap: 2 },
  pro: {
    paddingHorizontal: space.xs,
    borderRadius: corner.sm,
    backgroundColor: tones.current.tint,
    overflow: 'hidden',
  },
});
