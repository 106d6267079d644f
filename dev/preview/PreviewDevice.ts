import type { FakeServer } from '../api/FakeServer';
import type { FakeServices } from '../fakes/createFakeServices';
import type { CaughtMail } from '../mail/mailCatcher';

/** The running app's fakes. The panel and Playwright reach them as `window.lidmark`. */
export interface PreviewDevice {
  services: FakeServices;
  /** Null when the app talks to a real server. */
  server: FakeServer | null;
  listMail(): Promise<CaughtMail[]>;
}

declare global {
  interface Window {
    lidmark: PreviewDevice;
  }
}
