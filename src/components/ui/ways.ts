import { router } from 'expo-router';

/** Closes whatever is over the tabs, and shows Today. */
export function toToday(): void {
  if (router.canDismiss()) router.dismissTo('/');
  else router.replace('/');
}

/** Goes back or, from a screen that a link opened, to Today. */
export function leave(): void {
  if (router.canGoBack()) router.back();
  else toToday();
}
