import { Redirect, Stack } from 'expo-router';
import type { ReactNode } from 'react';
import { Dimensions } from 'react-native';
import { useServices, useUser } from '../../app-context';
import { getFirstRoute } from './first-route';

/** Android's boundary between a phone and a tablet, in dp of the shorter side. */
const MIN_ROTATING_SCREEN_SIZE = 600;

export function FirstRouteRedirect(): ReactNode {
  return <Redirect href={getFirstRoute(useServices(), useUser())} />;
}

/** Screens draw their own headers. */
export function HeaderlessStack({ children }: { children?: ReactNode }): ReactNode {
  const { width, height } = Dimensions.get('screen');
  // In landscape a phone has no room for a map with its sheet, or a form with its keyboard.
  const orientation =
    Math.min(width, height) < MIN_ROTATING_SCREEN_SIZE ? 'portrait_up' : 'default';
  return <Stack screenOptions={{ headerShown: false, orientation }}>{children}</Stack>;
}

/** When a guard turns false the router falls back to `index`, which redirects by role. */
export function RootNavigator(): ReactNode {
  const role = useUser()?.role;
  return (
    <HeaderlessStack>
      <Stack.Screen name="index" />
      <Stack.Protected guard={role === undefined}>
        <Stack.Screen name="(auth)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'citizen'}>
        <Stack.Screen name="(citizen)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'dispatcher'}>
        <Stack.Screen name="(dispatcher)" />
      </Stack.Protected>
      <Stack.Protected guard={role === 'responder'}>
        <Stack.Screen name="(responder)" />
      </Stack.Protected>
      <Stack.Protected guard={role !== undefined}>
        <Stack.Screen name="(shared)" />
      </Stack.Protected>
    </HeaderlessStack>
  );
}
