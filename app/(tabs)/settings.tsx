import type { ReactNode } from 'react';
import { AboutSettings } from '../../src/components/settings/AboutSettings';
import { AlertSettings } from '../../src/components/settings/AlertSettings';
import { ProfileSettings } from '../../src/components/settings/ProfileSettings';
import { SubscriptionSettings } from '../../src/components/settings/SubscriptionSettings';
import { UpgradeBanner } from '../../src/components/settings/UpgradeBanner';
import { Page, PageTitle } from '../../src/components/ui';

export default function SettingsRoute(): ReactNode {
  return (
    <Page inTabs gap="section">
      <PageTitle title="Settings" overline="Kept on this phone" />
      <UpgradeBanner />
      <ProfileSettings />
      <AlertSettings />
      <SubscriptionSettings />
      <AboutSettings />
    </Page>
  );
}
