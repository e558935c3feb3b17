import { element } from './dom';

const SHOWN_MS = 6000;

/** Shows what the system would show over the app. The text's first line is its title. */
export function showBanner(text: string, buttons: Record<string, () => void> = {}): void {
  const [title = '', ...body] = text.split('\n');
  const banner = element(
    'section',
    { id: 'dev-banner', ariaLabel: 'Notification', ariaLive: 'polite', onclick: () => banner.remove() },
    element('strong', {}, title),
    element('p', {}, body.join(' ')),
    ...Object.entries(buttons).map(([label, onclick]) => element('button', { onclick }, label)),
  );
  document.getElementById(banner.id)?.remove();
  document.body.append(banner);
  setTimeout(() => banner.remove(), SHOWN_MS);
}
