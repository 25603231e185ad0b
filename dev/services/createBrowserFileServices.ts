import type {FileServices} from '../../src/shared/services/fileServices';
import type {FakeNetworkMonitor} from '../../test/fakes/FakeNetworkMonitor';

export const createBrowserFileServices = (
  _networkMonitor: FakeNetworkMonitor,
): FileServices => ({});
