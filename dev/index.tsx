import '@expo/metro-runtime';
// Imported before the router, which reads the URL as soon as it is loaded.
import { previewOptions } from './preview/previewOptions';
import { registerRootComponent } from 'expo';
import { AppRoot } from '../src/AppRoot';
import './preview/app.css';
import { createPreviewDevice } from './preview/createPreviewDevice';
import { PreviewShell } from './preview/panel/PreviewShell';
import { simulateFontScale } from './preview/simulateFontScale';

const MIN_PANEL_WINDOW_WIDTH = 900;

async function startApp(): Promise<void> {
  if (previewOptions.fontScale) simulateFontScale(Number(previewOptions.fontScale));
  const device = await createPreviewDevice(previewOptions);
  window.lidmark = device;
  window.parent.dispatchEvent(new Event('lidmarkready'));
  registerRootComponent(() => <AppRoot services={device.services} />);
}

if (previewOptions.panel !== '0' && window.innerWidth >= MIN_PANEL_WINDOW_WIDTH) {
  registerRootComponent(PreviewShell);
} else {
  void startApp();
}
