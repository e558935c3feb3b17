import { element } from './dom';

const PATIENCE_MS = 1000;

/** A browser lets one tab at a time hold the database. Resolves once that is this one, and says so meanwhile. */
export function beTheOnlyTab(): Promise<void> {
  const notice = element(
    'section',
    { id: 'dev-other-tab', role: 'alert' },
    'Noonglass is open in another tab. Close that one to carry on here.',
  );
  const timer = setTimeout(() => document.body.append(notice), PATIENCE_MS);
  return new Promise((granted) => {
    void navigator.locks.request('noonglass', () => {
      clearTimeout(timer);
      notice.remove();
      granted();
      return new Promise(() => undefined);
    });
  });
}
