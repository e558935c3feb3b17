import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../constants/metrics';
import { DISCLAIMER } from '../../data/pages';
import { Passages } from '../settings/Passages';
import { Action, Aside, Down, Emblem, layout, Page, Words } from '../ui';

export function WelcomeStep({ onAccept }: { onAccept: () => void }): ReactNode {
  return (
    <Page
      hero={
        <Down style={[layout.centred, styles.welcome]}>
          <Emblem size={88} />
          <Words as="display" tone="onHero" role="heading">
            Noonglass
          </Words>
          <Words tone="onHeroSoft" centred style={styles.tagline}>
            Know today’s UV, how long your skin has, and when to reapply.
          </Words>
        </Down>
      }
      footer={<Action label="I understand" onPress={onAccept} />}
    >
      <Passages passages={DISCLAIMER} />
      <Aside
        icon="lock-closed-outline"
        text="No account, ads or tracking. Everything stays on this phone and works without a signal."
      />
    </Page>
  );
}

const styles = StyleSheet.create({
  welcome: { paddingTop: 48, paddingBottom: space.section },
  tagline: { maxWidth: 300 },
});
