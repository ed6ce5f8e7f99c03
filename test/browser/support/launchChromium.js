import { chromium } from 'playwright-core'
import which from 'which'

const EXECUTABLE_NAMES = ['chromium', 'chromium-browser', 'google-chrome']
const FLAGS = [
  '--disable-background-networking',
  '--disable-component-update',
  // Each profile would otherwise render two hidden address bar pages. Playwright's list is replaced.
  '--disable-features=WebUIOmniboxPopup,WebUIOmniboxAimPopup,MediaRouter,OptimizationHints,PaintHolding',
  '--disable-gpu',
  '--disable-quic',
  '--disable-sync',
  '--no-first-run',
  // Nothing but this machine resolves, so a test can reach no outside host.
  '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE localhost, EXCLUDE 127.0.0.1',
]

/** Launches the Chromium at CHROMIUM_PATH, or else the one on PATH, without a window. */
export function launchChromium(extraFlags = []) {
  const executablePath =
    process.env.CHROMIUM_PATH ??
    EXECUTABLE_NAMES.map((name) => which.sync(name, { nothrow: true })).find(Boolean)
  if (!executablePath) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.')
  return chromium.launch({ executablePath, args: [...FLAGS, ...extraFlags] })
}
