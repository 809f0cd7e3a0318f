import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import type { LaunchOptions } from '@playwright/test';

const COMMANDS = ['chromium', 'chromium-browser', 'google-chrome'];

const UNWANTED_FEATURES = [
  // Pages that Chromium prepares for every window, at about a second of CPU for each test.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  'SpareRendererForSitePerProcess',
  // This list replaces Playwright's own. Of that, these call out or hold back input.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PaintHolding',
  'PreconnectToSearch',
];

/** How to launch the machine's own Chromium: the one at CHROMIUM_PATH, or else on the PATH. */
export function chromiumOptions(): LaunchOptions {
  const folders = process.env.PATH?.split(delimiter) ?? [];
  const candidates = COMMANDS.flatMap((command) => folders.map((folder) => join(folder, command)));
  const executablePath = process.env.CHROMIUM_PATH || candidates.find(existsSync);
  if (!executablePath) throw new Error('Install Chromium, or set CHROMIUM_PATH to its program.');
  return {
    executablePath,
    // No name resolves, so neither a page nor Chromium itself reaches past this machine.
    args: [
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1',
      '--no-proxy-server',
      '--disable-gpu',
      `--disable-features=${UNWANTED_FEATURES}`,
    ],
  };
}
