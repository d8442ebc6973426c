import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactNode } from 'react';
import { useOfficeNumbers } from '../../queries/hotline-queries';
import { useCallNumber } from '../hotlines/use-call-number';
import { CrashMessage } from './crash-message';

/** Replaces the root layout, and its providers, after a render error. The services keep running. */
export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  const { dispatchNumber } = useOfficeNumbers();
  return <CrashMessage dispatchNumber={dispatchNumber} onCall={useCallNumber()} onRetry={retry} />;
}
