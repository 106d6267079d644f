const OPTION_NAMES = [
  'api',
  'as',
  'kitchen',
  'now',
  'panel',
  'printer',
  'camera',
  'fontScale',
] as const;

/**
 * The preview's query parameters:
 * - `api`: the address of a Lidmark server. Without one, the in-memory server is used.
 * - `as`: `admin`, `manager` or `staff` starts signed in with that test login. `shared` signs in
 *   all three with their PINs. `conflicts` gives the manager sync notices, on the in-memory server.
 * - `kitchen=empty`: the in-memory server holds a new organization instead of the demo kitchen.
 * - `now`: the start time of the clock, in epoch milliseconds.
 * - `panel=0`: the app fills the viewport.
 * - `printer=none`: no printer address is preset.
 * - `camera`: the initial permission, `undetermined` or `denied`.
 * - `fontScale`: the system text size, such as 1.5. Needs Chromium's mobile emulation.
 */
export type PreviewOptions = Partial<Record<(typeof OPTION_NAMES)[number], string>>;

// The panel and the app's frame share sessionStorage, so each has its own key.
const STORAGE_KEY = window.parent === window ? 'preview.options' : 'preview.frameOptions';

/** Moves the options from the URL to sessionStorage, so that routes never see them. */
function extractOptions(): PreviewOptions {
  const url = new URL(window.location.href);
  const options: PreviewOptions = {};
  for (const name of OPTION_NAMES) {
    const value = url.searchParams.get(name);
    if (value !== null) options[name] = value;
    url.searchParams.delete(name);
  }
  if (Object.keys(options).length === 0) {
    return JSON.parse(sessionStorage.getItem(STORAGE_KEY) ?? '{}') as PreviewOptions;
  }
  sessionStorage.setItem(STORAGE_KEY, JSON.stringify(options));
  window.history.replaceState(null, '', url);
  return options;
}

export const previewOptions: PreviewOptions = {
  api: process.env.EXPO_PUBLIC_API_URL,
  ...extractOptions(),
};
