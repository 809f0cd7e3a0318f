import { createRef } from 'react';
import { useSwitches, type SwitchName } from '../switches';

const permissions = createRef<HTMLDetailsElement>();

export function openPermissions() {
  permissions.current?.setAttribute('open', '');
}

function Switch({ name, label }: { name: SwitchName; label: string }) {
  const isOn = useSwitches((switches) => switches[name]);
  return (
    <label>
      <input
        type="checkbox"
        role="switch"
        checked={isOn}
        onChange={(event) => useSwitches.setState({ [name]: event.target.checked })}
      />
      {label}
    </label>
  );
}

/** The bar above the phone's screen. */
export function Controls() {
  return (
    <>
      <Switch name="airplaneMode" label="Airplane mode" />
      <details ref={permissions}>
        <summary>Permissions</summary>
        <div>
          <Switch name="camera" label="Allow the camera" />
          <Switch name="gallery" label="Allow the gallery" />
          <Switch name="notifications" label="Allow system banners" />
          <Switch name="scanner" label="Allow the scanner" />
        </div>
      </details>
    </>
  );
}
