import type { ReactNode } from 'react';
import { Action } from './Action';
import { Sheet } from './Sheet';
import { Words } from './Words';

interface Props {
  title: string;
  text: string;
  confirm: string;
  onConfirm: () => void;
  onClose: () => void;
}

/** Asks before something that cannot be undone. */
export function ConfirmSheet({ title, text, confirm, onConfirm, onClose }: Props): ReactNode {
  function agree(): void {
    onClose();
    onConfirm();
  }

  return (
    <Sheet
      title={title}
      onClose={onClose}
      footer={
        <>
          <Action kind="danger" icon="trash-outline" label={confirm} onPress={agree} />
          <Action kind="outline" label="Cancel" onPress={onClose} />
        </>
      }
    >
      <Words>{text}</Words>
    </Sheet>
  );
}
