import type { Village } from '@dispatch/common/api/province';
import { useUser } from '../../app-context';
import { useVillages } from '../../queries/province-queries';

export function useHomeVillage(): Village | undefined {
  const villageCode = useUser()?.villageCode;
  return useVillages().data?.find(({ code }) => code === villageCode);
}
