import type {NetworkMonitor} from '../../src/shared/services/deviceServices';

type Listener = (isOnline: boolean) => void;

export class FakeNetworkMonitor implements NetworkMonitor {
  private readonly listeners = new Set<Listener>();

  constructor(public isOnline: boolean) {}

  subscribe(listener: Listener) {
    this.listeners.add(listener);
    listener(this.isOnline);
    return () => {
      this.listeners.delete(listener);
    };
  }

  setOnline(isOnline: boolean) {
    this.isOnline = isOnline;
    this.listeners.forEach(listener => listener(isOnline));
  }
}
