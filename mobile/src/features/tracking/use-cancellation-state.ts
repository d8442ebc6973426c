import { useStore } from 'zustand';
import { useServices } from '../../app-context';
import { type CancellationState, getCancellationState } from './cancellation-state';

export function useCancellationState(incidentId: string | undefined): CancellationState | null {
  return useStore(useServices().outbox.store, (state) => getCancellationState(state, incidentId));
}
