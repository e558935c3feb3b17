import { router } from 'expo-router';
import { type ReactNode, useMemo, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { SwipeListView } from 'react-native-swipe-list-view';
import { column, space } from '../../constants/metrics';
import { useFacts, useNow } from '../../state/hooks/useApp';
import { usePastSessions } from '../../state/hooks/useArchive';
import {
  Across,
  Action,
  Down,
  layout,
  PageFrame,
  PageTitle,
  Panel,
  Part,
  Unloaded,
  Vacant,
  Waiting,
  Words,
} from '../ui';
import { dayGroups, type Entry, type Group } from './entries';
import { DELETE_WIDTH, DeleteAction, EntryRow } from './EntryRow';

const PLACES = 'places';
const PLACES_AT_FIRST = 3;
/** Horizontal movement, in points, beyond which a touch becomes a swipe and cancels the row's press. */
const SWIPE_THRESHOLD = 8;

export function HistoryList(): ReactNode {
  const now = useNow();
  const places = useFacts((facts) => facts.places);
  const { data: sessions, hasNextPage, fetchNextPage, isError, refetch } = usePastSessions();
  const [allPlaces, setAllPlaces] = useState(false);
  const [swiped, setSwiped] = useState<string | null>(null);
  const days = useMemo(() => dayGroups(sessions ?? [], hasNextPage, now), [sessions, hasNextPage, now]);
  const newest = [...places].reverse().slice(0, allPlaces ? undefined : PLACES_AT_FIRST);
  const groups: Group[] = [
    { key: PLACES, title: '', note: '', data: newest.map((place) => ({ key: place.id, place })) },
    ...days,
  ];

  const top = (
    <Down gap="section" style={styles.heading}>
      <PageTitle title="History" overline="Your time in the sun" />
      <Part title="Places" note="Newest first">
        {places.length === 0 && (
          <Words tone="inkSoft">No places yet. Each place that you check keeps its daily peaks here.</Words>
        )}
      </Part>
    </Down>
  );
  const between = (
    <Down gap="small">
      {places.length > PLACES_AT_FIRST && (
        <Action
          kind="plain"
          label={allPlaces ? 'Show fewer' : `Show all ${places.length} places`}
          onPress={() => setAllPlaces(!allPlaces)}
        />
      )}
      <View style={styles.sessions}>
        <Part title="Sessions" note={days.length > 0 ? 'Swipe left to delete' : null} />
      </View>
    </Down>
  );
  const end = (
    <View style={styles.day}>
      {isError ? (
        <Unloaded what="Your sessions" retry={refetch} />
      ) : (
        (!sessions || hasNextPage) && <Waiting label="Reading sessions" height={72} />
      )}
      {sessions?.length === 0 && (
        <Panel>
          <Vacant
            icon="hourglass-outline"
            title="No sessions yet"
            text="Time a spell in the sun, and it will be listed here with its dose."
          >
            <Action kind="outline" label="Go to Today" onPress={() => router.navigate('/')} />
          </Vacant>
        </Panel>
      )}
    </View>
  );

  return (
    <PageFrame inTabs>
      <SwipeListView<Entry>
        useSectionList
        sections={groups}
        extraData={swiped}
        contentContainerStyle={styles.content}
        stickySectionHeadersEnabled={false}
        initialNumToRender={14}
        windowSize={3}
        ListHeaderComponent={top}
        ListFooterComponent={end}
        renderSectionHeader={({ section }) =>
          section.key === PLACES ? null : (
            <Across wrap gap="tight" style={[layout.spread, styles.day]}>
              <Words as="overline" role="heading" aria-level={3}>
                {section.title}
              </Words>
              <Words as="note" tone="inkSoft">
                {section.note}
              </Words>
            </Across>
          )
        }
        renderSectionFooter={({ section }) => (section.key === PLACES ? between : null)}
        renderItem={({ item }) => (
          <View>
            <EntryRow entry={item} swiped={swiped === item.key} />
          </View>
        )}
        renderHiddenItem={({ item }) => (
          <View style={layout.fill}>{swiped === item.key && <DeleteAction entry={item} />}</View>
        )}
        swipeGestureBegan={setSwiped}
        onRowDidClose={(key) => setSwiped((open) => (open === key ? null : open))}
        rightOpenValue={-DELETE_WIDTH}
        directionalDistanceChangeThreshold={SWIPE_THRESHOLD}
        disableRightSwipe
        closeOnRowPress={false}
        closeOnRowBeginSwipe
        recalculateHiddenLayout
        useNativeDriver={Platform.OS !== 'web'}
        onEndReached={() => hasNextPage && void fetchNextPage({ cancelRefetch: false })}
        onEndReachedThreshold={0.5}
      />
    </PageFrame>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.screen },
  heading: { marginBottom: space.item },
  sessions: { marginTop: space.item },
  day: { paddingTop: space.item, paddingBottom: space.small },
});
