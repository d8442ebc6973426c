import { useFocusEffect } from 'expo-router';
import { createContext, type ReactNode, use, useCallback, useId, useState } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import { createStore, type StoreApi, useStore } from 'zustand';

/** An unmounted Modal gets no onDismiss, so this stands for the longest dismissal animation. */
const DISMISSAL_DURATION_MS = 550;

/** The modals of one presenter, oldest first. */
function createModalQueue(): StoreApi<{ id: string }[]> {
  return createStore<{ id: string }[]>(() => []);
}

const ModalQueueContext = createContext(createModalQueue());

function useIsFirstInQueue(): boolean {
  const queue = use(ModalQueueContext);
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      const entry = { id };
      const removeEntry = (): void =>
        queue.setState((entries) => entries.filter((other) => other !== entry), true);
      queue.setState((entries) => [...entries, entry], true);
      return () => void setTimeout(removeEntry, DISMISSAL_DURATION_MS);
    }, [queue, id]),
  );
  return useStore(queue, (entries) => entries[0]?.id === id);
}

/**
 * iOS never shows a modal that is presented while a sibling is open or closing, so this one waits.
 * A modal inside it has it as its presenter, and therefore a queue of its own.
 */
function QueuedModal({ children, ...props }: ModalProps): ReactNode {
  const [childQueue] = useState(createModalQueue);
  if (!useIsFirstInQueue()) return null;
  return (
    <Modal {...props}>
      <ModalQueueContext value={childQueue}>{children}</ModalQueueContext>
    </Modal>
  );
}

const PlatformModal = Platform.OS === 'ios' ? QueuedModal : Modal;

/**
 * Open while it is mounted. Do not unmount it together with a modal inside it: iOS then dismisses
 * only the inner one, and the outer one keeps blocking every touch.
 */
export function AppModal({ animationType = 'slide', ...props }: ModalProps): ReactNode {
  return (
    <PlatformModal
      {...props}
      statusBarTranslucent
      navigationBarTranslucent
      animationType={useReducedMotion() ? 'none' : animationType}
    />
  );
}
