import {AppRegistry} from 'react-native';
import {App} from '../app/App';
import {createStore} from '../app/store/createStore';
import {createNativeServices} from './createNativeServices';
import {registerNotificationHandlers} from './notifications/registerNotificationHandlers';

/** The screens and the background handlers share one store, since both write the same storage. */
export const registerApp = (appName: string): void => {
  const store = createStore(createNativeServices());
  registerNotificationHandlers(store);
  AppRegistry.registerComponent(appName, () => () => <App store={store} />);
};
