import type { PreviewPhone, WorkbenchConfig } from '@dispatch/dev/fakes/preview-phone';
import type { ReactNode } from 'react';
import { useStore } from 'zustand';
import { useRouteDriving } from './use-route-driving';

const PERMISSION_OPTIONS = {
  Granted: 'granted',
  'Not asked': 'undetermined',
  Denied: 'denied',
  Blocked: 'blocked',
} as const;
const ACCURACY_OPTIONS = { '8 m': 8, '60 m': 60, '900 m': 900 };
const PERMISSION_FIELDS = {
  'Location access': 'locationPermission',
  Notifications: 'notificationPermission',
  Camera: 'cameraPermission',
  'Photo library': 'libraryPermission',
} as const;

interface SelectProps<Value> {
  label: string;
  options: Record<string, Value>;
  value: Value;
  onChange: (value: Value) => void;
}

function Select<Value>({ label, options, value, onChange }: SelectProps<Value>): ReactNode {
  const json = JSON.stringify(value);
  const isListed = Object.values(options).some((option) => JSON.stringify(option) === json);
  return (
    <label className="select">
      {label}
      <select value={json} onChange={(event) => onChange(JSON.parse(event.target.value))}>
        {!isListed && <option value={json}>Elsewhere</option>}
        {Object.entries(options).map(([name, option]) => (
          <option key={name} value={JSON.stringify(option)}>
            {name}
          </option>
        ))}
      </select>
    </label>
  );
}

/** What the app last passed to another app: a number, a text, a map link or a file. */
function OpenedUrl({ url }: { url: string }): ReactNode {
  return (
    <p>
      {url.startsWith('blob:') ? (
        <a href={url} download="incidents.csv">
          Save the shared file
        </a>
      ) : (
        `Opened ${decodeURIComponent(url)}`
      )}
    </p>
  );
}

interface PhoneControlsProps {
  phone: PreviewPhone;
  locations: WorkbenchConfig['locations'];
  onRestart: () => void;
  /** Further buttons. */
  children?: ReactNode;
}

export function PhoneControls({
  phone,
  locations,
  onRestart,
  children,
}: PhoneControlsProps): ReactNode {
  const state = useStore(phone.store);
  const { setState } = phone.store;
  useRouteDriving(phone);
  const openedUrl = state.openedUrls.at(-1);
  const positionOptions = {
    'Town center': locations.townCenter,
    Station: locations.hospital,
    'Rural barangay': locations.ruralVillage,
    'Island with roads': locations.islandWithRoads,
    'Island without roads': locations.islandWithoutRoads,
    'Outside the province': locations.outsideProvince,
    'No GPS fix': null,
  };
  return (
    <div className="controls">
      <div className="buttons">
        <button
          aria-pressed={state.isAirplaneMode}
          onClick={() => setState({ isAirplaneMode: !state.isAirplaneMode })}
        >
          Airplane mode
        </button>
        <button
          aria-pressed={!state.isForeground}
          onClick={() => setState({ isForeground: !state.isForeground })}
        >
          Background
        </button>
        <button onClick={onRestart}>Restart</button>
        {children}
      </div>
      <Select
        label="Location"
        options={positionOptions}
        value={state.position}
        onChange={(position) => setState({ position })}
      />
      <Select
        label="Accuracy"
        options={ACCURACY_OPTIONS}
        value={state.accuracyM}
        onChange={(accuracyM) => setState({ accuracyM })}
      />
      {Object.entries(PERMISSION_FIELDS).map(([label, field]) => (
        <Select
          key={field}
          label={label}
          options={PERMISSION_OPTIONS}
          value={state[field]}
          onChange={(permission) => setState({ [field]: permission })}
        />
      ))}
      {openedUrl && <OpenedUrl url={openedUrl} />}
    </div>
  );
}
