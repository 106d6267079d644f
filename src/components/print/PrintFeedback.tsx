import { PrintFailureBanner } from './PrintFailureBanner';
import { PrintRefusalSheet } from './PrintRefusalSheet';

/** Shows why labels did not print, whichever screen asked for them. Mounted above the stack. */
export function PrintFeedback() {
  return (
    <>
      <PrintFailureBanner />
      <PrintRefusalSheet />
    </>
  );
}
