import type { Services } from '../create-services';

export type AccountDependencies = Pick<
  Services,
  'api' | 'device' | 'i18n' | 'outbox' | 'reportDraft' | 'scheduler' | 'session' | 'uploadQueue'
>;
