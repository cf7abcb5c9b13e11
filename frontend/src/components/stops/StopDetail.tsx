import { zodResolver } from '@hookform/resolvers/zod';
import { stopChanges, stopFormOf, stopFormSchema } from '@multistop/core/forms';
import type { RouteDoc, Stop } from '@multistop/core/model';
import {
  editStop,
  finishStop,
  LOCKED_MESSAGE,
  makeNext,
  removeStop,
  statusOfStop,
  undoOutcome,
} from '@multistop/core/route';
import { useNavigation } from '@react-navigation/native';
import { useRef, useState } from 'react';
import { useForm } from 'react-hook-form';
import { View } from 'react-native';
import { useTimetable } from '@/src/hooks/useTimetable';
import { useAppDispatch } from '@/src/store/hooks';
import { noticeShown } from '@/src/store/notice';
import { editRoute, type RouteEdit } from '@/src/store/routes';
import { WindowFields } from '../forms/WindowFields';
import {
  Banner,
  BarHeader,
  Button,
  Card,
  ConfirmSheet,
  FormField,
  layout,
  LeaveGuard,
  Screen,
  ScrollBody,
} from '../ui';
import { StopSummary } from './StopSummary';

export function StopDetail({ doc, stop }: { doc: RouteDoc; stop: Stop }) {
  const { route } = doc;
  const dispatch = useAppDispatch();
  const navigation = useNavigation();
  const { table } = useTimetable(doc);
  const [opened] = useState(stop);
  const [deleting, setDeleting] = useState(false);
  const mayLeave = useRef(false);
  const form = useForm({
    resolver: zodResolver(stopFormSchema(route.startTime)),
    defaultValues: stopFormOf(opened),
  });
  const { control } = form;

  function applyAndLeave(edit: RouteEdit) {
    if ('refused' in dispatch(editRoute(route.id, edit))) return;
    mayLeave.current = true;
    navigation.goBack();
  }

  /** Every way out saves what was typed first. */
  const saveThen = (then?: RouteEdit) =>
    form.handleSubmit((details) =>
      applyAndLeave((current, ...context) => {
        const saved = editStop(current, stop.id, stopChanges(opened, details));
        return then ? then(saved, ...context) : saved;
      }),
    )();
  const mark = (status: 'done' | 'failed') =>
    saveThen((current, territory, now) => finishStop(current, territory, stop.id, status, now));

  const position = table.pending.findIndex((visit) => visit.stop.id === stop.id);
  const visit = table.pending[position] ?? table.finished.find((at) => at.stop.id === stop.id);

  return (
    <Screen
      header={<BarHeader title="Stop" />}
      footer={<Button title="Save" onPress={() => saveThen()} />}
    >
      <ScrollBody>
        <StopSummary stop={stop} visit={visit} route={route}>
          {statusOfStop(doc, stop.id) === 'pending' ? (
            <View style={layout.row}>
              <Button {...HALF} tone="failed" title="Mark failed" onPress={() => mark('failed')} />
              <Button {...HALF} tone="done" title="Mark done" onPress={() => mark('done')} />
            </View>
          ) : (
            <Button
              {...OUTLINED}
              icon="arrow-undo-outline"
              title="Mark pending again"
              onPress={() => saveThen((current) => undoOutcome(current, stop.id))}
            />
          )}
          {doc.drive && position > 0 && (
            <Button
              {...OUTLINED}
              icon="arrow-up-outline"
              title="Make this next"
              onPress={() =>
                saveThen((current, territory) => makeNext(current, territory, stop.id))
              }
            />
          )}
        </StopSummary>
        <Card title="Timing">
          {route.locked && <Banner tone="quiet" icon="lock-closed-outline" text={LOCKED_MESSAGE} />}
          <WindowFields form={form} routeStartTime={route.startTime} disabled={route.locked} />
          <FormField
            control={control}
            name="serviceMin"
            label="Time per job (minutes)"
            inputMode="numeric"
            selectTextOnFocus
            readOnly={route.locked}
          />
        </Card>
        <Card title="Parcel and customer">
          <FormField
            control={control}
            name="label"
            label="Label"
            placeholder="Name or order number"
          />
          <FormField
            control={control}
            name="notes"
            label="Notes"
            placeholder="Gate code, where to leave it"
            multiline
          />
          <FormField
            control={control}
            name="customerPhone"
            label="Customer phone"
            inputMode="tel"
          />
        </Card>
        <Button
          look="text"
          tone="failed"
          icon="trash-outline"
          title="Delete"
          onPress={() => (route.locked ? dispatch(noticeShown(LOCKED_MESSAGE)) : setDeleting(true))}
        />
      </ScrollBody>
      {deleting && (
        <ConfirmSheet
          title="Delete this stop?"
          message={stop.address}
          confirm="Delete stop"
          onClose={() => setDeleting(false)}
          onConfirm={() => {
            setDeleting(false);
            applyAndLeave((current) => removeStop(current, stop.id));
          }}
        />
      )}
      <LeaveGuard unsaved={form.formState.isDirty} mayLeave={mayLeave} />
    </Screen>
  );
}

const OUTLINED = { look: 'outlined', size: 'small' } as const;
const HALF = { ...OUTLINED, style: layout.fill };
