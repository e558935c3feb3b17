import { type ReactNode, useState } from 'react';
import { skinName } from '../../data/skinTypes';
import { useApp, useFacts } from '../../state/hooks/useApp';
import { setProfile } from '../../state/settings';
import type { Appearance, SkinType } from '../../types';
import { SkinChoices } from '../onboarding/SkinChoices';
import { SkinPortrait } from '../onboarding/SkinPortrait';
import { BeachRow, SpfChips } from '../session/ExposureControls';
import { Chips, type Choice, Inset, Panel, Part, PressRow, RowPanel, Sheet } from '../ui';

const APPEARANCES: Choice<Appearance>[] = [
  { value: 'system', label: 'System', icon: 'phone-portrait-outline' },
  { value: 'light', label: 'Light', icon: 'sunny-outline' },
  { value: 'dark', label: 'Dark', icon: 'moon-outline' },
];

export function ProfileSettings(): ReactNode {
  const app = useApp();
  const profile = useFacts((facts) => facts.profile);
  const [choosing, setChoosing] = useState(false);
  if (!profile) return null;

  function chooseSkin(skinType: SkinType): void {
    setChoosing(false);
    void setProfile(app, { skinType });
  }

  return (
    <Part title="Your sun profile">
      <RowPanel>
        <PressRow
          icon="person-outline"
          title="Skin type"
          detail={skinName(profile.skinType)}
          onPress={() => setChoosing(true)}
        >
          <SkinPortrait type={profile.skinType} size={44} />
        </PressRow>
        <Inset>
          <SpfChips
            label="Default SPF"
            value={profile.defaultSpf}
            onChange={(defaultSpf) => void setProfile(app, { defaultSpf })}
          />
        </Inset>
        <BeachRow
          label="Beach by default"
          value={profile.defaultBeach}
          onChange={(defaultBeach) => void setProfile(app, { defaultBeach })}
        />
      </RowPanel>
      <Panel>
        <Chips
          label="Appearance"
          choices={APPEARANCES}
          value={profile.appearance}
          onChange={(appearance) => void setProfile(app, { appearance })}
        />
      </Panel>
      {choosing && (
        <Sheet title="Skin type" onClose={() => setChoosing(false)}>
          <SkinChoices value={profile.skinType} onChange={chooseSkin} />
        </Sheet>
      )}
    </Part>
  );
}
