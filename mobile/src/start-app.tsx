import { registerRootComponent } from 'expo';
import { ExpoRoot } from 'expo-router';
import type { ReactNode } from 'react';
import { useColorScheme } from 'react-native';
import { AppContextProvider, type NativeViews } from './app-context';
import { createServices, type Services } from './services/create-services';
import type { Device } from './services/device';
import { THEMES } from './ui/tokens';
import { ThemeContext } from './ui/use-theme';

interface AppDependencies {
  apiUrl: string;
  device: Device;
  views: NativeViews;
}

/** Separate from App, because rendering ExpoRoot again remounts every screen and loses its state. */
function ThemeProvider({ children }: { children: ReactNode }): ReactNode {
  const theme = useColorScheme() === 'dark' ? THEMES.dark : THEMES.light;
  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

/** Services exist before any component, because Android's headless launch mounts none. */
export function startApp({ apiUrl, device, views }: AppDependencies): Services {
  const services = createServices(apiUrl, device);
  device.location.defineBackgroundTask(services.locationReporter.handleFixes);
  const routes = require.context('./app', true, /\.tsx$/);

  function App(): ReactNode {
    return (
      <AppContextProvider services={services} views={views}>
        <ThemeProvider>
          <ExpoRoot context={routes} />
        </ThemeProvider>
      </AppContextProvider>
    );
  }
  registerRootComponent(App);
  return services;
}
