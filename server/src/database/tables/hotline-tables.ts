import type { HotlineCategory } from '@dispatch/common/api/hotlines';
import type { Generated } from 'kysely';

export interface HotlineTables {
  hotlines: {
    id: Generated<string>;
    category: HotlineCategory;
    label: string;
    number: string;
    sortOrder: number;
  };
  officeNumbers: {
    isOnlyRow: Generated<boolean>;
    dispatchNumber: string | null;
    smsNumber: string | null;
  };
}
