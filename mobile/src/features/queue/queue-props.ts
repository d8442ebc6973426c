import type { QueueFilters } from './queue-filters';

export interface QueueFilterProps {
  filters: QueueFilters;
  onChangeFilters: (filters: QueueFilters) => void;
}

export interface QueueSelectionProps {
  /** The incident that a tablet shows beside the queue. */
  selectedId?: string;
  /** Must keep its identity between renders, or every row renders again. */
  onOpenIncident: (incidentId: string) => void;
}
