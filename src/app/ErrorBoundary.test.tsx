import {render, screen} from '@testing-library/react-native';
import {createTestStore} from '../../test/createTestStore';
import {pressControl} from '../../test/renderApp';
import {Text} from '../shared/ui';
import {AppProviders} from './AppProviders';
import {ErrorBoundary} from './ErrorBoundary';

const RENDER_ERROR = new Error('render failed');

const renderFailingChild = async () => {
  const {store, services} = await createTestStore();
  const getText = jest.fn((): string => {
    throw RENDER_ERROR;
  });
  const Child = () => <Text>{getText()}</Text>;
  // React logs each error that a boundary catches.
  const consoleError = jest.spyOn(console, 'error').mockImplementation();
  render(
    <AppProviders store={store}>
      <ErrorBoundary crashReporter={services.crashReporter}>
        <Child />
      </ErrorBoundary>
    </AppProviders>,
  );
  consoleError.mockRestore();
  return {getText, crashReporter: services.crashReporter};
};

test('reports a render error', async () => {
  const {crashReporter} = await renderFailingChild();

  expect(crashReporter.errors).toEqual([RENDER_ERROR]);
});

test('renders its children again after "Try again"', async () => {
  const {getText} = await renderFailingChild();
  getText.mockReturnValue('Recovered');

  await pressControl('Try again');

  expect(screen.getByText('Recovered')).toBeOnTheScreen();
});
