import { createFakeDevice } from '@dispatch/dev/fakes/fake-device';
import { createPhoneStore } from '@dispatch/dev/fakes/phone-state';
import type { PreviewPhoneConfig } from '@dispatch/dev/fakes/preview-phone';
import { createSessionManager } from '@dispatch/mobile/src/services/session-manager';
import { startApp } from '@dispatch/mobile/src/start-app';
import { previewCamera } from './preview-camera';
import { createScreenInspector } from './inspection/screen-inspector';
import { PreviewMapView } from './preview-map-view';
import { PreviewVideoPlayer } from './preview-video-player';

/** Starts the real app on a fake phone. A reload is a restart: storage and conditions remain. */
export function startPreviewPhone({ name, apiUrl, session, state }: PreviewPhoneConfig): void {
  const stateKey = `${name}/phone-state`;
  const storedState = sessionStorage.getItem(stateKey);
  const phone = createPhoneStore(storedState ? JSON.parse(storedState) : state);
  const saveState = (): void => sessionStorage.setItem(stateKey, JSON.stringify(phone.getState()));
  phone.subscribe(saveState);
  saveState();

  const device = createFakeDevice({
    phone,
    records: sessionStorage,
    name,
    Socket: WebSocket,
    camera: previewCamera,
  });
  if (session && !storedState) createSessionManager(device).startSession(session);
  const inspector = createScreenInspector();
  const services = startApp({
    apiUrl,
    device,
    views: { MapView: PreviewMapView, VideoPlayer: PreviewVideoPlayer },
  });
  window.previewPhone = { store: phone, services, inspector };
}
