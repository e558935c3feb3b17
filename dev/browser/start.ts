import './frame.css';
import { enableScreens } from 'react-native-screens';
import { mount } from '../../src/mount';
import { settled } from '../../src/state/app';
import { setOption, setStandIns, setUpUser, skip } from './controls';
import { showPanel } from './panel';
import { awaitDelivery, notifier, services, store } from './services';

// The default on iOS and Android. It hides inactive tabs, which could otherwise take keyboard focus.
enableScreens();

const changed = setStandIns(new URLSearchParams(location.search));
const app = mount(services);
const userIsSetUp = setUpUser(app, changed);
showPanel(app);
awaitDelivery();

const noonglassDev = {
  notifications: notifier.tray,
  respond: notifier.respond,
  purchases: store.purchases,
  findPlaces: services.places.find,
  setOption: (name: string, value: string) => setOption(app, name, value),
  skip: (ms: number) => skip(app, ms),
  settled: () => userIsSetUp.then(() => settled(app)),
  sql: (statement: string) =>
    app.lanes.storage(async () => (await services.database.open()).rows(statement, [])),
};

declare global {
  interface Window {
    noonglassDev: typeof noonglassDev;
  }
}

window.noonglassDev = noonglassDev;
