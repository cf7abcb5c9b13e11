import { territorySchema, type RouteDoc, type Territory } from '@multistop/core/model';
import { containsPoint, outlineProblem } from '@multistop/core/territory';
import { useNavigation } from '@react-navigation/native';
import { useMemo, useRef, useState } from 'react';
import { View } from 'react-native';
import { newId } from '@/src/services/device/ids';
import { showCount } from '@/src/services/device/locale';
import { useAppDispatch, useAppSelector } from '@/src/store/hooks';
import { applyTerritory, removeTerritory } from '@/src/store/territories';
import {
  Banner,
  BarHeader,
  Button,
  ConfirmSheet,
  Field,
  IconButton,
  layout,
  LeaveGuard,
  Screen,
  SwitchRow,
} from '../ui';
import { OutlineMap } from './OutlineMap';
import { TerritoryChoices } from './TerritoryChoices';

const blank = (): Territory => ({ id: newId(), name: '', polygon: [], updatedAt: 0 });

export function TerritoryEditor({ doc }: { doc: RouteDoc }) {
  const { route } = doc;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const saved = useAppSelector((state) => state.replica.territories);
  const active = saved[route.territoryId ?? ''];
  const [draft, setDraft] = useState(() => active ?? blank());
  const [exclude, setExclude] = useState(route.excludeOutside);
  const [tried, setTried] = useState(false);
  const [deleting, setDeleting] = useState(false);
  const mayLeave = useRef(false);

  const { polygon } = draft;
  const original = saved[draft.id];
  const problem = useMemo(() => outlineProblem(polygon), [polygon]);
  const name = territorySchema.shape.name.safeParse(draft.name);
  const stops = useMemo(() => Object.values(doc.stops), [doc.stops]);
  const outside = useMemo(
    () => new Set(problem ? [] : stops.filter((stop) => !containsPoint({ polygon }, stop))),
    [polygon, problem, stops],
  );

  function apply(territory: Territory | null) {
    if (!dispatch(applyTerritory(route.id, territory, exclude && territory !== null))) return;
    mayLeave.current = true;
    navigation.goBack();
  }
  function save() {
    setTried(true);
    if (name.success && !problem) apply({ ...draft, name: name.data });
  }
  function choose(territory: Territory | undefined) {
    setDraft(territory ?? blank());
    setTried(false);
  }

  return (
    <Screen
      header={
        <BarHeader
          closes
          title="Territory"
          right={
            original && (
              <IconButton
                icon="trash-outline"
                label="Delete territory"
                onPress={() => setDeleting(true)}
              />
            )
          }
        />
      }
      footer={
        <>
          {problem && tried && <Banner tone="failed" text={problem} />}
          <Field
            label="Territory name"
            value={draft.name}
            onChangeText={(typed) => setDraft({ ...draft, name: typed })}
            error={tried ? name.error?.issues[0]?.message : undefined}
          />
          <SwitchRow
            label="Exclude outside stops"
            hint={`${showCount(outside.size, 'stop')} outside`}
            value={exclude}
            onChange={setExclude}
          />
          <View style={layout.row}>
            {active && (
              <Button
                look="outlined"
                title="Use none"
                style={layout.fill}
                onPress={() => apply(null)}
              />
            )}
            <Button title="Save" style={layout.fill} onPress={save} />
          </View>
        </>
      }
    >
      <TerritoryChoices saved={Object.values(saved)} chosenId={draft.id} onChoose={choose} />
      <OutlineMap
        stops={stops}
        outside={outside}
        outline={polygon}
        territoryId={draft.id}
        onChange={(outline) => setDraft({ ...draft, polygon: outline })}
      />
      {deleting && (
        <ConfirmSheet
          title={`Delete “${original?.name}”?`}
          message="Routes that use it get their outside stops back."
          confirm="Delete"
          onClose={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            if (dispatch(removeTerritory(draft.id))) choose(undefined);
          }}
        />
      )}
      <LeaveGuard
        unsaved={
          polygon.length > 0 && (polygon !== original?.polygon || draft.name !== original.name)
        }
        mayLeave={mayLeave}
      />
    </Screen>
  );
}
