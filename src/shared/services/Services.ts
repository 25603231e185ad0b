import {createContext} from 'react';
import {useRequiredContext} from '../useRequiredContext';
import type {ApiTransport} from './ApiTransport';
import type {
  Clock,
  CrashReporter,
  DeviceLocale,
  KeyValueStorage,
  NetworkMonitor,
  TokenStorage,
} from './deviceServices';
import type {FileServices} from './fileServices';
import type {FontReader} from './FontReader';
import type {ReminderScheduler} from './ReminderScheduler';

/** Everything that the app needs from its platform. An entry point creates it. */
export type Services = FileServices & {
  apiTransport: ApiTransport;
  clock: Clock;
  crashReporter: CrashReporter;
  deviceLocale: DeviceLocale;
  fontReader: FontReader;
  keyValueStorage: KeyValueStorage;
  networkMonitor: NetworkMonitor;
  reminderScheduler: ReminderScheduler;
  tokenStorage: TokenStorage;
};

export const ServicesContext = createContext<Services | null>(null);

export const useServices = (): Services =>
  useRequiredContext(ServicesContext, 'ServicesContext');
