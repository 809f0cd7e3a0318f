import { useSwitches, type Switches } from '../switches';

function Switch({ name, label }: { name: keyof Switches; label: string }) {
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
      <details>
        <summary>Permissions</summary>
        <div>
          <Switch name="allowNotifications" label="Allow system banners" />
          <Switch name="allowScanner" label="Allow the scanner" />
        </div>
      </details>
    </>
  );
}
