import { useEffect, useRef, useState } from 'react';
import type { PreviewDevice } from '../PreviewDevice';
import { previewOptions } from '../previewOptions';
import { CaughtMailList } from './CaughtMailList';
import { FaultSwitches } from './FaultSwitches';
import { PrintedLabels } from './PrintedLabels';
import { TestLogins } from './TestLogins';
import './panel.css';

function buildFrameUrl(path: string, role: string | undefined): string {
  const url = new URL(path, window.location.href);
  for (const [name, value] of Object.entries({ ...previewOptions, as: role, panel: '0' })) {
    if (value !== undefined) url.searchParams.set(name, value);
  }
  return url.href;
}

/** The app runs in a frame, so that its window size, modals and sheets are those of a phone. */
export function PreviewShell() {
  const frameRef = useRef<HTMLIFrameElement>(null);
  const [frameUrl] = useState(() => buildFrameUrl(window.location.href, previewOptions.as));
  const [device, setDevice] = useState<PreviewDevice | null>(null);

  useEffect(() => {
    const handleReady = () => setDevice(frameRef.current?.contentWindow?.lidmark ?? null);
    window.addEventListener('lidmarkready', handleReady);
    return () => window.removeEventListener('lidmarkready', handleReady);
  }, []);

  function handleSignIn(role: string) {
    setDevice(null);
    sessionStorage.clear();
    frameRef.current?.contentWindow?.location.replace(buildFrameUrl('/', role));
  }

  return (
    <div className="preview">
      <iframe ref={frameRef} title="Lidmark" src={frameUrl} />
      <aside>
        <TestLogins onSignIn={handleSignIn} />
        {device && (
          <>
            <FaultSwitches services={device.services} />
            <PrintedLabels services={device.services} />
            <CaughtMailList listMail={device.listMail} />
          </>
        )}
      </aside>
    </div>
  );
}
