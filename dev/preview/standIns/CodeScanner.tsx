import { useEffect } from 'react';
import type { CodeScannerProps } from '../../../app/src/types/device';
import { useSwitches } from '../switches';

/** Takes a code from the keyboard where a phone would read it with its camera. */
export function CodeScanner({ onCode, onDenied }: CodeScannerProps) {
  const isAllowed = useSwitches((switches) => switches.scanner);

  useEffect(() => {
    if (!isAllowed) onDenied();
  }, [isAllowed, onDenied]);

  if (!isAllowed) return null;
  return (
    <form
      className="scanner"
      onSubmit={(event) => {
        event.preventDefault();
        onCode(String(new FormData(event.currentTarget).get('code')));
        event.currentTarget.reset();
      }}
    >
      <label>
        Type or paste a code, then Enter
        <input name="code" autoComplete="off" required />
      </label>
    </form>
  );
}
