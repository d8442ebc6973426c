import type { ReactNode } from 'react';
import { AccessibilityInfo } from 'react-native';
import { toast, Toaster } from 'sonner-native';
import { TEXT_STYLES } from './tokens';
import { useTheme } from './use-theme';

/** Also has a screen reader speak the toast, which sonner-native does not. Returns the toast's id. */
export function showToast(
  variant: 'info' | 'success' | 'warning' | 'error',
  title: string,
  options: Parameters<typeof toast.info>[1] = {},
): string | number {
  const { description } = options;
  AccessibilityInfo.announceForAccessibility(description ? `${title}. ${description}` : title);
  return toast[variant](title, options);
}

export function AppToaster(): ReactNode {
  const { scheme, colors } = useTheme();
  return (
    <Toaster
      theme={scheme}
      visibleToasts={1}
      // On iOS the overlay hides the whole app, SOS included, from VoiceOver while a toast shows.
      fullWindowOverlay={false}
      toastOptions={{
        style: {
          backgroundColor: colors.surface,
          borderWidth: 1,
          borderColor: colors.border,
        },
        titleStyle: {
          ...TEXT_STYLES.secondaryStrong,
          fontWeight: 'normal',
          color: colors.text,
        },
        descriptionStyle: { ...TEXT_STYLES.secondary, color: colors.textSecondary },
      }}
    />
  );
}
