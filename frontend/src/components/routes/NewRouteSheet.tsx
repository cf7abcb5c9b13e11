import { zodResolver } from '@hookform/resolvers/zod';
import { routeSettingsSchema } from '@multistop/core/model';
import { useForm } from 'react-hook-form';
import { showWeekday } from '@/src/services/device/locale';
import { surroundings } from '@/src/store/routes';
import { Button, FormField, ModalSheet } from '../ui';

const schema = routeSettingsSchema.pick({ name: true });

interface Props {
  onSave: (name: string) => void;
  onClose: () => void;
}

export function NewRouteSheet({ onSave, onClose }: Props) {
  const { control, handleSubmit } = useForm({
    resolver: zodResolver(schema),
    defaultValues: { name: `${showWeekday(surroundings().today)} route` },
  });
  const save = handleSubmit(({ name }) => onSave(name));
  return (
    <ModalSheet title="New route" onClose={onClose}>
      <FormField
        control={control}
        name="name"
        label="Route name"
        autoFocus
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={save}
      />
      <Button title="Save" onPress={save} />
      <Button title="Cancel" look="text" tone="quiet" onPress={onClose} />
    </ModalSheet>
  );
}
