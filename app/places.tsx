import type { ReactNode } from 'react';
import { PlaceFinder } from '../src/components/places/PlaceFinder';
import { PlaceList } from '../src/components/places/PlaceList';
import { leave, Page, PageTitle, toToday } from '../src/components/ui';
import { useApp } from '../src/state/hooks/useApp';
import { addPlace, selectPlace } from '../src/state/places';

const thenToday = (saving: Promise<boolean>): void => void saving.then((saved) => saved && toToday());

export default function PlacesRoute(): ReactNode {
  const app = useApp();
  return (
    <Page gap="screen">
      <PageTitle title="Places" onBack={leave} />
      <PlaceFinder onPick={(match) => thenToday(addPlace(app, match))}>
        <PlaceList onSelect={({ id }) => thenToday(selectPlace(app, id))} />
      </PlaceFinder>
    </Page>
  );
}
