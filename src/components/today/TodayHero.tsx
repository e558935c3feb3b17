import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, TARGET } from '../../constants/metrics';
import { uvAt } from '../../engine/curve';
import { timeRange, uvWithLevel, zoneNote } from '../../engine/phrases';
import type { UvDay } from '../../engine/uvDay';
import { levelOf, shownUv } from '../../engine/uvLevel';
import { formatDate, formatHour, formatTime, localDate } from '../../engine/zonedTime';
import { useClockFace, useNow, usePhoneFace } from '../../state/hooks/useApp';
import type { Forecast, Place } from '../../types';
import { Across, FrostTiles, Glyph, IconAction, layout, LevelTag, Springy, Words } from '../ui';
import { SunDial } from './SunDial';

export function PlaceHeader({ place, onRefresh }: { place: Place; onRefresh: () => void }): ReactNode {
  const now = useNow();
  const face = useClockFace(place.timezone);
  const note = zoneNote(place, usePhoneFace(), now);
  const date = localDate(now, place.timezone);
  return (
    <View>
      <Across style={layout.spread}>
        <View role="heading" style={layout.shrink}>
          <Springy
            aria-label={`${place.name}, open Places`}
            onPress={() => router.navigate('/places')}
            style={[layout.across, styles.place]}
          >
            <Glyph name={place.isCurrent ? 'navigate' : 'location'} size={17} tone="onHeroSoft" />
            <Words as="title" tone="onHero" numberOfLines={1} style={layout.shrink}>
              {place.name}
            </Words>
            <Glyph name="chevron-down" size={17} tone="onHeroSoft" />
          </Springy>
        </View>
        <IconAction onHero label="Refresh" icon="refresh" onPress={onRefresh} />
      </Across>
      <Words as="note" tone="onHeroSoft" numberOfLines={2}>
        {note ? `${formatDate(date, 'day')} · ${formatTime(now, face)} ${note}` : formatDate(date, 'longDay')}
      </Words>
    </View>
  );
}

export function UvNow({ place, forecast, day }: { place: Place; forecast: Forecast; day: UvDay }): ReactNode {
  const now = useNow();
  const face = useClockFace(place.timezone);
  const uv = uvAt(forecast.hourly, now);
  return (
    <>
      <Across style={layout.spread}>
        <View accessible role="group" aria-label={`UV index now: ${uvWithLevel(uv)}`} style={styles.figure}>
          <Words as="overline" tone="onHeroSoft">
            UV index now
          </Words>
          <Words as="giant" tone="onHero" testID="uv-now" style={styles.number}>
            {shownUv(uv)}
          </Words>
          <LevelTag large uv={uv} />
        </View>
        <SunDial place={place} now={now} />
      </Across>
      <FrostTiles
        tiles={[
          {
            label: 'Today’s peak',
            value: `${shownUv(day.peak)}${day.peakAt === null ? '' : ` at ${formatHour(day.peakAt, face)}`}`,
            detail: levelOf(day.peak).name,
          },
          {
            label: 'Protection',
            value: day.protect ? timeRange(day.protect, face) : 'Not needed',
            detail: day.protect ? 'While UV is 3 or more' : 'UV stays under 3',
          },
        ]}
      />
    </>
  );
}

const styles = StyleSheet.create({
  place: { minHeight: TARGET, gap: space.small },
  figure: { alignItems: 'flex-start', paddingVertical: space.tight },
  number: { marginTop: -28, marginBottom: -22, paddingRight: space.tight },
});
