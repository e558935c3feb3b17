import type { ReactNode } from 'react';
import { useApp, useAppState } from '../../state/hooks/useApp';
import { turnOnNotifications } from '../../state/notifications';
import { update } from '../../state/update';
import { Callout } from '../ui';

/** Says so whenever a reminder that the user counts on would not come. */
export function RemindersNotice(): ReactNode {
  const app = useApp();
  const { permission, failed } = useAppState((state) => ({
    permission: state.notifications,
    failed: state.remindersFailed,
  }));
  if (permission === 'denied' || permission === 'unasked') {
    const label = permission === 'denied' ? 'Open settings' : 'Allow notifications';
    return (
      <Callout
        urgent
        icon="notifications-off-outline"
        title="Reminders are off"
        text="Noonglass can’t alert you while the phone is locked."
        action={{ label, onPress: () => void turnOnNotifications(app) }}
      />
    );
  }
  if (!failed) return null;
  return (
    <Callout
      urgent
      icon="warning-outline"
      title="A reminder could not be set"
      text="Keep an eye on the time. Noonglass keeps trying."
      action={{ label: 'Try again', onPress: () => void update(app) }}
    />
  );
}
