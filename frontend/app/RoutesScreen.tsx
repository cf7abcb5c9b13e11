import type { RouteDoc } from '@multistop/core/model';
import { LOCKED_MESSAGE } from '@multistop/core/route';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import { NewRouteSheet } from '@/src/components/routes/NewRouteSheet';
import { RouteActionSheet } from '@/src/components/routes/RouteActionSheet';
import { RouteList } from '@/src/components/routes/RouteList';
import type { RouteAction } from '@/src/components/routes/RouteListItem';
import { SyncNotice } from '@/src/components/sync/SyncNotice';
import { BlankSlate, Button, Screen, TabHeader } from '@/src/components/ui';
import { showCount } from '@/src/services/device/locale';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { copyRoute, newRoute, removeRoute, selectRoutesToList } from '@/src/store/routes';

export function RoutesScreen() {
  const navigation = useNavigation();
  const dispatch = useAppDispatch();
  const focused = useIsFocused();
  const docs = useAppSelector(selectRoutesToList, (before, after) => !focused || before === after);
  const [naming, setNaming] = useState(false);
  const [chosen, setChosen] = useState<{ doc: RouteDoc; deleting: boolean } | null>(null);

  const act = useCallback(
    (action: RouteAction, doc: RouteDoc) => {
      const { id: routeId, locked } = doc.route;
      setChosen(null);
      if (action === 'open') navigation.navigate('RouteEditor', { routeId });
      else if (action === 'resume') navigation.navigate('Drive', { routeId });
      else if (action === 'duplicate') {
        dispatch(copyRoute(doc));
        dispatch(noticeShown('Copied for today'));
      } else if (action === 'delete' && locked) dispatch(noticeShown(LOCKED_MESSAGE));
      else setChosen({ doc, deleting: action === 'delete' });
    },
    [dispatch, navigation],
  );

  return (
    <Screen
      inTabs
      header={
        <TabHeader
          title="Routes"
          subtitle={docs.length > 0 ? showCount(docs.length, 'route') : 'Unlimited, and free'}
          right={<Button title="New" icon="add" size="small" onPress={() => setNaming(true)} />}
        />
      }
    >
      {focused && <SyncNotice />}
      {docs.length > 0 ? (
        <RouteList docs={docs} onAction={act} />
      ) : (
        <BlankSlate
          icon="map-outline"
          title="Create your first route"
          message="Add your stops and get the fastest order, with an arrival time for each."
        >
          <Button title="Create route" onPress={() => setNaming(true)} />
        </BlankSlate>
      )}
      {naming && (
        <NewRouteSheet
          onClose={() => setNaming(false)}
          onSave={(name) => {
            setNaming(false);
            navigation.navigate('RouteEditor', { routeId: dispatch(newRoute(name)) });
          }}
        />
      )}
      {chosen && (
        <RouteActionSheet
          doc={chosen.doc}
          confirmingDelete={chosen.deleting}
          onClose={() => setChosen(null)}
          onDuplicate={() => act('duplicate', chosen.doc)}
          onAskDelete={() => act('delete', chosen.doc)}
          onDelete={() => {
            dispatch(removeRoute(chosen.doc.route.id));
            setChosen(null);
          }}
        />
      )}
    </Screen>
  );
}
