import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Passages } from '../../src/components/settings/Passages';
import { leave, Page, PageTitle } from '../../src/components/ui';
import { PAGES } from '../../src/data/pages';
import NotFoundRoute from '../+not-found';

export default function AboutRoute(): ReactNode {
  const { page } = useLocalSearchParams<{ page: string }>();
  const content = new Map(Object.entries(PAGES)).get(page);
  if (!content) return <NotFoundRoute />;
  // Opened from a modal route, this is a page sheet on iOS, whose insets differ from the window's.
  return (
    <SafeAreaProvider>
      <Page>
        <PageTitle title={content.title} onBack={leave} />
        <Passages passages={content.passages} />
      </Page>
    </SafeAreaProvider>
  );
}
