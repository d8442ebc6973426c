import { useFocusEffect } from 'expo-router';
import { createContext, type ReactNode, use, useCallback, useId } from 'react';
import { Modal, type ModalProps, Platform } from 'react-native';
import Animated, { FadeIn, useReducedMotion } from 'react-native-reanimated';
import { FullWindowOverlay } from 'react-native-screens';
import { createStore, useStore } from 'zustand';
import { MOTION_DURATION_MS } from './tokens';

/** An unmounted Modal gets no onDismiss, so this stands for the longest dismissal animation. */
const DISMISSAL_DURATION_MS = 550;

/** Oldest first. */
const modalQueue = createStore<{ id: string }[]>(() => []);

const IsInsideModalContext = createContext(false);

function useIsFirstInQueue(): boolean {
  const id = useId();
  useFocusEffect(
    useCallback(() => {
      const entry = { id };
      const removeEntry = (): void =>
        modalQueue.setState((entries) => entries.filter((other) => other !== entry), true);
      modalQueue.setState((entries) => [...entries, entry], true);
      return () => void setTimeout(removeEntry, DISMISSAL_DURATION_MS);
    }, [id]),
  );
  return useStore(modalQueue, (entries) => entries[0]?.id === id);
}

/** iOS never shows a modal that is presented while a sibling is open or closing, so this one waits. */
function QueuedModal({ children, ...props }: ModalProps): ReactNode {
  if (!useIsFirstInQueue()) return null;
  return (
    <Modal {...props}>
      <IsInsideModalContext value>{children}</IsInsideModalContext>
    </Modal>
  );
}

/**
 * When two nested Modals unmount together, iOS dismisses only the inner one, and the outer one
 * keeps blocking every touch. An overlay is a plain view, which needs no dismissal.
 */
function NestedModal({ children }: ModalProps): ReactNode {
  return (
    <FullWindowOverlay>
      <Animated.View entering={FadeIn.duration(MOTION_DURATION_MS)} style={{ flex: 1 }}>
        {children}
      </Animated.View>
    </FullWindowOverlay>
  );
}

function IosModal(props: ModalProps): ReactNode {
  return use(IsInsideModalContext) ? <NestedModal {...props} /> : <QueuedModal {...props} />;
}

const PlatformModal = Platform.OS === 'ios' ? IosModal : Modal;

/** Open while it is mounted. On iOS, one that is inside another would cover the system's camera. */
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
