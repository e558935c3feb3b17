import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { type PageName, PAGES } from '../../data/pages';
import { useApp } from '../../state/hooks/useApp';
import { deleteAllData } from '../../state/wipe';
import { ConfirmSheet, type GlyphName, Part, PressRow, RowPanel } from '../ui';

const LINKS: [PageName, GlyphName][] = [
  ['estimate', 'calculator-outline'],
  ['disclaimer', 'medkit-outline'],
  ['privacy', 'lock-closed-outline'],
  ['terms', 'document-text-outline'],
  ['credits', 'library-outline'],
];

export function AboutSettings(): ReactNode {
  const app = useApp();
  const [confirming, setConfirming] = useState(false);
  return (
    <Part title="About Noonglass">
      <RowPanel>
        {LINKS.map(([page, icon]) => (
          <PressRow
            key={page}
            icon={icon}
            title={PAGES[page].title}
            onPress={() => router.navigate(`/about/${page}`)}
          />
        ))}
      </RowPanel>
      <RowPanel>
        <PressRow
          danger
          icon="trash-outline"
          title="Delete all data"
          arrow={null}
          onPress={() => setConfirming(true)}
        />
      </RowPanel>
      {confirming && (
        <ConfirmSheet
          title="Delete all data?"
          text={
            'This ends any session and erases your profile, places, history and reminders. It cannot be undone.\n\nIt does not cancel a subscription: use “Manage subscription” for that.'
          }
          confirm="Delete everything"
          onConfirm={() => void deleteAllData(app)}
          onClose={() => setConfirming(false)}
        />
      )}
    </Part>
  );
}
