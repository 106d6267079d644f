import { useEffect, useState, useSyncExternalStore } from 'react';
import type { FakeServices } from '../../fakes/createFakeServices';

const MAX_LABEL_COUNT = 10;

export function PrintedLabels({ services }: { services: FakeServices }) {
  const jobs = useSyncExternalStore(services.printer.subscribe, () => services.printer.jobs);
  const labels = jobs.map((zpl, index) => ({ zpl, index })).slice(-MAX_LABEL_COUNT);

  function handleScan(zpl: string) {
    const labelCode = /\^FDQA,([^^]+)/.exec(zpl)?.[1];
    if (labelCode) services.camera.scanCode(labelCode);
  }

  return (
    <section>
      <h2>Printed labels ({jobs.length})</h2>
      <p>
        {jobs.length === 0
          ? 'Labels appear here as the printer would draw them.'
          : 'Open the Scan tab, then click a label to hold it to the camera.'}
      </p>
      <div className="labels">
        {labels.reverse().map(({ zpl, index }) => (
          <button key={index} onClick={() => handleScan(zpl)}>
            <LabelImage zpl={zpl} description={`Label ${index + 1}`} />
          </button>
        ))}
      </div>
    </section>
  );
}

function LabelImage({ zpl, description }: { zpl: string; description: string }) {
  const [pngBase64, setPngBase64] = useState<string | null>(null);
  useEffect(() => {
    // The renderer is 9 MB, so it is loaded with the first label.
    void import('../../printer/renderLabelPng')
      .then(({ renderLabelPng }) => renderLabelPng(zpl))
      .then((label) => setPngBase64(label.pngBase64));
  }, [zpl]);
  if (pngBase64 === null) return 'Rendering…';
  return <img src={`data:image/png;base64,${pngBase64}`} alt={description} />;
}
