import { type ReactNode, useState } from 'react';
import { useApp } from '../../state/hooks/useApp';
import { deletePlace, renamePlace } from '../../state/places';
import type { Place } from '../../types';
import { Action, Callout, Field, Sheet } from '../ui';

export function EditPlaceSheet({ place, onClose }: { place: Place; onClose: () => void }): ReactNode {
  const app = useApp();
  const [name, setName] = useState(place.name);
  const [error, setError] = useState<string | null>(null);
  const [closing, setClosing] = useState(false);

  function type(text: string): void {
    setName(text);
    setError(null);
    setClosing(false);
  }

  async function rename(): Promise<void> {
    const problem = await renamePlace(app, place.id, name);
    if (problem) setError(problem);
    else onClose();
  }

  function remove(): void {
    onClose();
    void deletePlace(app, place.id);
  }

  return (
    <Sheet
      title="Edit place"
      overline={place.name}
      onClose={() => (name === place.name || closing ? onClose() : setClosing(true))}
      footer={
        <>
          <Action label="Rename" onPress={() => void rename()} />
          {place.isSaved && (
            <Action kind="danger" icon="trash-outline" label="Delete place" onPress={remove} />
          )}
        </>
      }
    >
      <Field
        label="Name"
        value={name}
        onChangeText={type}
        error={error}
        selectTextOnFocus
        enterKeyHint="done"
        onSubmitEditing={() => void rename()}
      />
      {closing && (
        <Callout
          icon="create-outline"
          title="Discard the new name?"
          action={{ label: 'Discard', onPress: onClose }}
        />
      )}
    </Sheet>
  );
}
