import type { i18n as I18n } from 'i18next';
import type { ApiClient } from '../api/api-client';
import type { Device } from '../device';
import type { Outbox } from '../outbox/outbox';
import type { Scheduler } from '../scheduler';
import type { SessionManager } from '../session-manager';

export interface AccountDependencies {
  api: ApiClient;
  device: Device;
  i18n: I18n;
  outbox: Outbox;
  scheduler: Scheduler;
  session: SessionManager;
}
