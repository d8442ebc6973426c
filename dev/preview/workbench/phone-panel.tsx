import { formatPhoneNumber } from '@dispatch/common/domain/phone-number';
import type { PreviewPhone, WorkbenchConfig } from '@dispatch/dev/fakes/preview-phone';
import { type ReactNode, useRef, useState } from 'react';
import { PhoneControls } from './phone-controls';

const FIRST_STEPS: Record<string, string> = {
  citizen: '1. Tap SOS',
  dispatcher: '2. Assign Ambulance 2',
  responder: '3. Tap En route',
};

interface PhonePanelProps {
  config: WorkbenchConfig['phones'][number];
  locations: WorkbenchConfig['locations'];
}

export function PhonePanel({ config, locations }: PhonePanelProps): ReactNode {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [phone, setPhone] = useState<PreviewPhone>();
  const [isTablet, setIsTablet] = useState(false);
  // Each start of the dev server issues new tokens, and with them the phones get empty storage.
  const storageName = `${config.name}-${config.session?.token.slice(0, 6)}`;
  return (
    <section aria-label={config.name} className={isTablet ? 'tablet' : undefined}>
      <hgroup>
        {' '}
        <h2>
          {config.name} <small>{formatPhoneNumber(config.number)}</small>
        </h2>
        <p>{FIRST_STEPS[config.name]}</p>
      </hgroup>
      <iframe
        ref={frameRef}
        title={config.name}
        name={JSON.stringify({ ...config, name: storageName })}
        // A browser does not load a frame whose URL equals its parent's.
        src={`/?phone=${config.name}`}
        onLoad={() => setPhone(frameRef.current?.contentWindow?.previewPhone)}
      />
      {phone && (
        <PhoneControls
          phone={phone}
          locations={locations}
          onRestart={() => frameRef.current?.contentWindow?.location.reload()}
        >
          {config.name === 'dispatcher' && (
            <button aria-pressed={isTablet} onClick={() => setIsTablet(!isTablet)}>
              Tablet
            </button>
          )}
        </PhoneControls>
      )}
    </section>
  );
}
