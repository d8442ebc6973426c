import { useNavigation } from 'expo-router';
import { type NavigationAction, usePreventRemove } from 'expo-router/react-navigation';
import { type ReactNode, useRef, useState } from 'react';
import { DiscardSheet } from './discard-sheet';

interface DiscardConfirmation {
  /** The screen must render this. */
  discardSheet: ReactNode;
  /** Call after a successful save, before navigating away. */
  allowNavigation(): void;
}

/** Asks before Back, Android's Back button or a swipe leaves a screen with unsaved changes. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): DiscardConfirmation {
  const navigation = useNavigation();
  const isNavigationAllowed = useRef(false);
  const [blockedAction, setBlockedAction] = useState<NavigationAction | null>(null);

  usePreventRemove(hasUnsavedChanges, ({ data }) => {
    if (isNavigationAllowed.current) navigation.dispatch(data.action);
    else setBlockedAction(data.action);
  });

  return {
    discardSheet: blockedAction && (
      <DiscardSheet
        onConfirm={() => {
          setBlockedAction(null);
          navigation.dispatch(blockedAction);
        }}
        onClose={() => setBlockedAction(null)}
      />
    ),
    allowNavigation() {
      isNavigationAllowed.current = true;
    },
  };
}
