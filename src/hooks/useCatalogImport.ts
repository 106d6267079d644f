import { hasErrorCode, LIMITS, type ImportReview } from '@lidmark/domain';
import { useState } from 'react';
import { NetworkError } from '../services/api/Api';
import { describeError } from '../utils/describeError';
import { useApi } from './useApi';
import { useAppRuntime, useServices } from './useAppRuntime';
import { useSite } from './useSession';

const WORKBOOK_FILE_NAME = /\.(xls[xmb]?|ods|numbers)$/i;

interface CsvFile {
  name: string;
  bytes: Uint8Array;
}

export type ImportStep =
  { name: 'choose' } | { name: 'review' | 'done'; file: CsvFile; review: ImportReview };

export interface ImportProblem {
  title: string;
  message: string;
}

function describeFailure(error: unknown): ImportProblem {
  const title = error instanceof NetworkError ? 'Import needs a connection' : 'That didn’t work';
  return { title, message: describeError(error) };
}

function describeUnusableFile(name: string, byteCount: number): string | null {
  if (WORKBOOK_FILE_NAME.test(name)) {
    return 'It is a workbook. In your spreadsheet app, save or export it as CSV, then choose that file.';
  }
  if (byteCount > LIMITS.catalogCsvBytes) {
    return `It is larger than ${LIMITS.catalogCsvBytes / 1_000_000} MB. Split it into smaller files.`;
  }
  return null;
}

/** The steps of a catalog import: choose a file, review it, apply it. */
export function useCatalogImport() {
  const { syncNow } = useAppRuntime();
  const { filePicker } = useServices();
  const callRoute = useApi();
  const siteId = useSite().id;
  const [step, setStep] = useState<ImportStep>({ name: 'choose' });
  const [problem, setProblem] = useState<ImportProblem | null>(null);

  function refuseFile(fileName: string, message: string) {
    setStep({ name: 'choose' });
    setProblem({ title: `${fileName} can’t be imported`, message });
  }

  async function reviewFile(file: CsvFile) {
    // The review must see this phone's pending catalog edits.
    await syncNow();
    const review = await callRoute('reviewCatalogImport', { query: { siteId }, body: file.bytes });
    if (review.fileError) refuseFile(file.name, review.fileError);
    else setStep({ name: 'review', file, review });
  }

  async function chooseFile() {
    const pickedFile = await filePicker.pickFile();
    if (!pickedFile) return;
    const { name, byteCount } = pickedFile;
    const refusal = describeUnusableFile(name, byteCount);
    if (refusal) refuseFile(name, refusal);
    else await reviewFile({ name, bytes: await pickedFile.readBytes() });
  }

  async function applyImport() {
    if (step.name !== 'review') return;
    const { file, review } = step;
    try {
      const query = { siteId, digest: review.digest };
      await callRoute('applyCatalogImport', { query, body: file.bytes });
    } catch (error) {
      if (!hasErrorCode(error, 'catalog_changed')) throw error;
      await reviewFile(file);
      setProblem({
        title: 'The catalog has changed',
        message: 'This review is now up to date. Check it again before you import.',
      });
      return;
    }
    await syncNow();
    setStep({ name: 'done', file, review });
  }

  async function runStep(action: () => Promise<void>) {
    setProblem(null);
    try {
      await action();
    } catch (error) {
      setProblem(describeFailure(error));
    }
  }

  return {
    step,
    problem,
    chooseFile: () => runStep(chooseFile),
    applyImport: () => runStep(applyImport),
  };
}
