import type { User } from '@dispatch/common/api/users';
import { QueryClientProvider } from '@tanstack/react-query';
import { type ComponentType, createContext, type ReactNode, use, useMemo } from 'react';
import { I18nextProvider } from 'react-i18next';
import { useStore } from 'zustand';
import type { MapViewProps } from './features/map/map-view-props';
import type { VideoPlayerProps } from './features/media/gallery-item';
import type { Services } from './services/create-services';

/** Components backed by native views, which an entry point passes in. */
export interface NativeViews {
  MapView: ComponentType<MapViewProps>;
  VideoPlayer: ComponentType<VideoPlayerProps>;
}

interface AppContextValue {
  services: Services;
  views: NativeViews;
}

const AppContext = createContext<AppContextValue | null>(null);

export function AppContextProvider({
  services,
  views,
  children,
}: AppContextValue & { children: ReactNode }): ReactNode {
  const value = useMemo(() => ({ services, views }), [services, views]);
  return (
    <AppContext value={value}>
      <I18nextProvider i18n={services.i18n}>
        <QueryClientProvider client={services.queryClient}>{children}</QueryClientProvider>
      </I18nextProvider>
    </AppContext>
  );
}

function useAppContext(): AppContextValue {
  const value = use(AppContext);
  if (!value) throw new Error('The component must be rendered inside AppContextProvider');
  return value;
}

export function useServices(): Services {
  return useAppContext().services;
}

export function useNativeViews(): NativeViews {
  return useAppContext().views;
}

/** Null while signed out. */
export function useUser(): User | null {
  return useStore(useServices().session.store, (session) => session?.user ?? null);
}
