import type { ErrorBoundaryProps } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { column, space } from '../../constants/metrics';
import { useApp } from '../../state/hooks/useApp';
import { usePalette } from '../../state/hooks/usePalette';
import { wake } from '../../state/lifecycle';
import { startAfresh } from '../../state/wipe';
import { Action, ConfirmSheet, Down, Emblem, layout, toToday, Words } from '../ui';

/** A whole screen for when there is nothing else to show. It needs no navigator. */
export function Trouble({
  title,
  text,
  children,
}: {
  title: string;
  text: string;
  children?: ReactNode;
}): ReactNode {
  return (
    <SafeAreaView role="main" style={[layout.fill, { backgroundColor: usePalette().page }]}>
      <ScrollView contentContainerStyle={styles.content}>
        <Down style={layout.centred}>
          <Emblem size={72} />
          <Words as="title" centred role="heading">
            {title}
          </Words>
          <Words tone="inkSoft" centred>
            {text}
          </Words>
        </Down>
        <Down gap="small">{children}</Down>
      </ScrollView>
    </SafeAreaView>
  );
}

export function Crash({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Trouble
      title="This screen ran into a problem"
      text="Your data is safe, and a running session and its reminders carry on."
    >
      <Action label="Try again" onPress={() => void retry()} />
      <Action kind="outline" label="Go to Today" onPress={() => void retry().then(toToday)} />
    </Trouble>
  );
}

export function StorageTrouble({ newer }: { newer: boolean }): ReactNode {
  const app = useApp();
  const [confirming, setConfirming] = useState(false);
  return (
    <Trouble
      title={newer ? 'Update Noonglass to go on' : 'Your data could not be opened'}
      text={
        newer
          ? 'Your data was saved by a newer version, and has been left as it is. Update the app to open it.'
          : 'Nothing has been deleted. Check that the phone has free space, then try again.'
      }
    >
      <Action label="Try again" onPress={() => void wake(app)} />
      <Action kind="plain" label="Erase and start again" onPress={() => setConfirming(true)} />
      {confirming && (
        <ConfirmSheet
          title="Erase your data?"
          text="Your places, history and sessions will be lost. This does not cancel a subscription."
          confirm="Erase everything"
          onConfirm={() => void startAfresh(app)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Trouble>
  );
}

const styles = StyleSheet.create({
  content: { ...column, flexGrow: 1, justifyContent: 'center', gap: space.section, padding: space.section },
});
