import { formatVillageName } from '@dispatch/common/api/province';
import { useVillages } from '../../queries/province-queries';

export function useVillageName(code: string | null): string | undefined {
  const village = useVillages().data?.find((candidate) => candidate.code === code);
  return village && formatVillageName(village);
}
