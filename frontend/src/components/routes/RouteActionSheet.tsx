import type { RouteDoc } from '@multistop/core/model';
import { showCount } from '@/src/services/device/locale';
import { Button, ModalSheet, Txt } from '../ui';

interface Props {
  doc: RouteDoc;
  confirmingDelete: boolean;
  onDuplicate: () => void;
  onAskDelete: () => void;
  onDelete: () => void;
  onClose: () => void;
}

/** The menu and its confirmation share a sheet: iOS won't open a dialog while another closes. */
export function RouteActionSheet({ doc, confirmingDelete, onClose, ...on }: Props) {
  const { name } = doc.route;
  return (
    <ModalSheet title={confirmingDelete ? `Delete “${name}”?` : name} onClose={onClose}>
      {confirmingDelete ? (
        <>
          <Txt>
            The route and its {showCount(Object.keys(doc.stops).length, 'stop')} go from all your
            phones. This can’t be undone.
          </Txt>
          <Button title="Delete route" tone="failed" onPress={on.onDelete} />
          <Button title="Keep it" look="outlined" tone="quiet" onPress={onClose} />
        </>
      ) : (
        <>
          <Button title="Duplicate" icon="copy-outline" look="outlined" onPress={on.onDuplicate} />
          <Button title="Cancel" look="outlined" tone="quiet" onPress={onClose} />
          <Button
            title="Delete"
            icon="trash-outline"
            look="text"
            tone="failed"
            onPress={on.onAskDelete}
          />
        </>
      )}
    </ModalSheet>
  );
}
