import type { Services } from '../create-services';
import type { BackgroundUpdates } from './background-updates';

export type LocationDependencies = Pick<
  Services,
  | 'api'
  | 'clock'
  | 'device'
  | 'i18n'
  | 'outbox'
  | 'positionWatcher'
  | 'realtime'
  | 'runDueWork'
  | 'session'
>;

export interface SharingDependencies extends LocationDependencies {
  backgroundUpdates: BackgroundUpdates;
}
