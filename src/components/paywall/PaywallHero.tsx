import type { ReactNode } from 'react';
import { Across, Down, Emblem, Glyph, type GlyphName, IconAction, layout, Words } from '../ui';

const PRO_FEATURES: { icon: GlyphName; title: string; detail: string }[] = [
  { icon: 'hourglass-outline', title: 'Sun sessions', detail: 'Count down to your burn or tan limit' },
  { icon: 'alarm-outline', title: 'Reapply reminders', detail: 'With the phone locked and no signal' },
  {
    icon: 'calendar-outline',
    title: 'Forecast and history',
    detail: 'The week, the year and your past days',
  },
  {
    icon: 'notifications-outline',
    title: 'Alerts and widgets',
    detail: 'The day’s UV without opening the app',
  },
];

export function PaywallHero({ onClose }: { onClose: () => void }): ReactNode {
  return (
    <Down gap="screen">
      <Across>
        <Emblem size={44} />
        <Words as="title" tone="onHero" role="heading" style={layout.fill}>
          Noonglass Pro
        </Words>
        <IconAction onHero label="Close" icon="close" onPress={onClose} />
      </Across>
      <Down>
        {PRO_FEATURES.map(({ icon, title, detail }) => (
          <Across key={title} accessible gap="wide">
            <Glyph name={icon} size={24} tone="onHeroSoft" />
            <Down fill gap="hair">
              <Words as="strong" tone="onHero">
                {title}
              </Words>
              <Words as="note" tone="onHeroSoft">
                {detail}
              </Words>
            </Down>
          </Across>
        ))}
      </Down>
    </Down>
  );
}
