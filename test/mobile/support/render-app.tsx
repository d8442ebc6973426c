import './native-view-mocks';
import path from 'node:path';
import { createFakeDevice } from '@dispatch/dev/fakes/fake-device';
import { createPhoneStore } from '@dispatch/dev/fakes/phone-state';
import { cleanup, configure, render } from '@testing-library/react-native';
import { ExpoRoot, router } from 'expo-router';
import { getMockContext } from 'expo-router/build/testing-library/mock-config';
import { toast } from 'sonner-native';
import { AppContextProvider } from '../../../mobile/src/app-context';
import { createServices } from '../../../mobile/src/services/create-services';
import { createSessionManager } from '../../../mobile/src/services/session-manager';

// Exported from here, so that a test loads expo-router after the mocks.
export { router };

configure({ asyncUtilTimeout: 20_000 });
const routes = getMockContext(path.join(__dirname, '../../../mobile/src/app'));
let stopApp;

beforeEach(() => {
  // Responses from a real server update the screen at any time, outside of act().
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

afterEach(() => {
  cleanup();
  toast.dismiss();
  stopApp?.();
});

/** Renders the real routes and services on a fake phone. Signed out without `role`. */
export function renderApp(api, { role, location = '/', state, MapView = () => null }) {
  const phone = createPhoneStore({ isSocketBlocked: true, ...state });
  const device = createFakeDevice({ phone, records: {}, name: 'phone' });
  const session = api.sessions.find(({ user }) => user.role === role);
  if (session) createSessionManager(device).startSession(session);
  // Background retries, polling and cache expiry timers would keep jest from exiting.
  const services = createServices(api.url, { ...device, startTimer: () => () => undefined });
  const { queries, mutations } = services.queryClient.getDefaultOptions();
  services.queryClient.setDefaultOptions({
    queries: { ...queries, gcTime: Infinity },
    mutations: { ...mutations, gcTime: Infinity },
  });
  stopApp = () => {
    phone.setState({ isBackgroundLocationRunning: false });
    services.queryClient.clear();
  };
  render(
    <AppContextProvider services={services} views={{ MapView, VideoPlayer: () => null }}>
      <ExpoRoot context={routes} location={location} />
    </AppContextProvider>,
  );
  return { phone, services };
}
