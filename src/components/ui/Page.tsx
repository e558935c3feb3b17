import { useIsFocused } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, ScrollView, type ScrollViewProps, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { column, space } from '../../constants/metrics';
import { usePalette } from '../../state/hooks/usePalette';
import { IconAction } from './Action';
import { Across, Down, layout } from './Flow';
import { Hero, type Sky } from './Hero';
import { Words } from './Words';

interface FrameProps {
  /** The hero's sky, which the status bar then takes too. */
  sky?: Sky;
  /** The tab bar below already keeps clear of the home bar. */
  inTabs?: boolean;
  children: ReactNode;
}

/** A screen's ground, clear of the system's bars and the keyboard. */
export function PageFrame({ sky, inTabs, children }: FrameProps): ReactNode {
  const palette = usePalette();
  const { top, bottom, left, right } = useSafeAreaInsets();
  const focused = useIsFocused();
  const edges = { paddingLeft: left, paddingRight: right, paddingBottom: inTabs ? 0 : bottom };
  return (
    <View role="main" style={[layout.fill, { backgroundColor: palette.page }, edges]}>
      {focused && <StatusBar style={sky || palette.scheme === 'dark' ? 'light' : 'dark'} />}
      <View style={{ height: top, backgroundColor: sky && palette[sky][0] }} />
      <KeyboardAvoidingView behavior="padding" style={layout.fill}>
        {children}
      </KeyboardAvoidingView>
    </View>
  );
}

interface PageProps extends FrameProps, Pick<ScrollViewProps, 'refreshControl'> {
  hero?: ReactNode;
  gap?: keyof typeof space;
  /** Stays in reach under the scrolling content. */
  footer?: ReactNode;
}

export function Page({
  hero,
  sky = 'heroDay',
  gap = 'wide',
  footer,
  refreshControl,
  inTabs,
  children,
}: PageProps): ReactNode {
  return (
    <PageFrame sky={hero ? sky : undefined} inTabs={inTabs}>
      <ScrollView tabIndex={0} keyboardShouldPersistTaps="handled" refreshControl={refreshControl}>
        {hero && <Hero sky={sky}>{hero}</Hero>}
        <Down gap={gap} style={styles.content}>
          {children}
        </Down>
      </ScrollView>
      {footer && <View style={styles.footer}>{footer}</View>}
    </PageFrame>
  );
}

interface TitleProps {
  title: string;
  overline?: string;
  onBack?: () => void;
}

export function PageTitle({ title, overline, onBack }: TitleProps): ReactNode {
  return (
    <Across>
      {onBack && <IconAction label="Back" icon="chevron-back" onPress={onBack} />}
      <Down fill gap="hair">
        {overline ? (
          <Words as="overline" tone="inkSoft" numberOfLines={2}>
            {overline}
          </Words>
        ) : null}
        <Words as={onBack ? 'title' : 'display'} role="heading">
          {title}
        </Words>
      </Down>
    </Across>
  );
}

const styles = StyleSheet.create({
  content: { ...column, padding: space.screen },
  footer: { ...column, paddingHorizontal: space.screen, paddingVertical: space.item, gap: space.small },
});
