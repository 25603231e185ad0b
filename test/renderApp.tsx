import {CommonActions} from '@react-navigation/native';
import {
  act,
  configure,
  fireEvent,
  render,
  screen,
} from '@testing-library/react-native';
import type {Role} from 'react-native';
import {App} from '../src/app/App';
import {navigationRef} from '../src/app/navigation/RootStack';
import type {AppStore} from '../src/app/store/createStore';
import type {RootRoutes} from '../src/shared/navigation/routes';
import {refreshDeviceState} from '../src/shared/store/deviceSlice';
import {createTestStore, type TestStoreOptions} from './createTestStore';

configure({asyncUtilTimeout: 15_000});

export const renderStore = async (store: AppStore) => {
  render(<App store={store} />);
  await act(() => store.extra.persistence.loadState());
};

/** Renders the whole app, signed in and on Home, with the real store and fake services. */
export const renderApp = async (options?: TestStoreOptions) => {
  const {store, services} = await createTestStore(options);
  await renderStore(store);
  const setTime = (now: string) =>
    act(async () => {
      services.clock.time = Date.parse(now);
      store.dispatch(refreshDeviceState());
    });
  return {store, services, setTime};
};

export const openRoute = <RouteName extends keyof RootRoutes>(
  name: RouteName,
  params?: RootRoutes[RouteName],
) =>
  act(async () => navigationRef.dispatch(CommonActions.navigate(name, params)));

export const pressControl = async (
  name: string | RegExp,
  role: Role = 'button',
) => {
  const control = await screen.findByRole(role, {name});
  await act(async () => {
    fireEvent.press(control);
  });
};

export const enterText = async (label: string | RegExp, text: string) => {
  const input = await screen.findByLabelText(label);
  await act(async () => {
    fireEvent.changeText(input, text);
  });
};
