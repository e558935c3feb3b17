import { registerRootComponent } from 'expo';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { Root } from './components/shell/Root';
import type { Services } from './services/contracts';
import { type App, createApp } from './state/app';
import { open, refreshInBackground } from './state/lifecycle';
import { followAppearance } from './state/settings';

/** Starts Noonglass on these services. The system may load the bundle for background work and show no screen. */
export function mount(services: Services): App {
  const app = createApp(services);
  services.background.register(() => refreshInBackground(app));
  followAppearance(app);
  void open(app);
  void preventAutoHideAsync();
  const routes = require.context('../app', true, /\.tsx$/);
  registerRootComponent(() => <Root app={app} routes={routes} />);
  return app;
}
