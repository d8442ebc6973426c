import type { Role } from '@dispatch/common/api/users';

export const DEMO_PHONES: Record<Role, string> = {
  citizen: '+639170000001',
  dispatcher: '+639170000002',
  responder: '+639170000003',
};
