import type { CameraPermission } from '../../../src/services/device/interfaces';
import type { FakeServices } from '../../fakes/createFakeServices';
import type { NetworkCondition } from '../../fakes/FakeNetwork';

const PRINTER_MODES = {
  ready: 'Ready',
  refuse: 'Switched off',
  hang: 'Not answering',
  mediaOut: 'Out of labels',
};

const NETWORK_CONDITIONS: Record<NetworkCondition, string> = {
  online: 'Online',
  offline: 'Airplane mode',
  unreachable: 'Wi-Fi without internet',
  slow: 'Slow',
  stalled: 'Stalled',
  failing: 'Server errors',
  losingResponses: 'Responses lost',
};

const CAMERA_PERMISSIONS: Record<CameraPermission, string> = {
  granted: 'Allowed',
  undetermined: 'Not asked yet',
  denied: 'Denied',
};

export function FaultSwitches({ services }: { services: FakeServices }) {
  function handleCameraChange(permission: CameraPermission) {
    // On a phone, the permission changes in system settings while the app is in the background.
    services.lifecycle.setForeground(false);
    services.camera.permission = permission;
    services.lifecycle.setForeground(true);
  }

  return (
    <section>
      <h2>Conditions</h2>
      <Switch
        label="Printer"
        options={PRINTER_MODES}
        initialValue="ready"
        onChange={(mode) => services.printer.setMode(mode)}
      />
      <Switch
        label="Network"
        options={NETWORK_CONDITIONS}
        initialValue="online"
        onChange={(condition) => services.network.setCondition(condition)}
      />
      <Switch
        label="Camera"
        options={CAMERA_PERMISSIONS}
        initialValue={services.camera.permission}
        onChange={handleCameraChange}
      />
    </section>
  );
}

interface SwitchProps<Value extends string> {
  label: string;
  options: Record<Value, string>;
  initialValue: NoInfer<Value>;
  onChange(value: Value): void;
}

function Switch<Value extends string>(props: SwitchProps<Value>) {
  const { label, options, initialValue, onChange } = props;
  return (
    <label className="row">
      {label}
      <select
        defaultValue={initialValue}
        onChange={(event) => onChange(event.target.value as Value)}
      >
        {Object.entries<string>(options).map(([value, text]) => (
          <option key={value} value={value}>
            {text}
          </option>
        ))}
      </select>
    </label>
  );
}
