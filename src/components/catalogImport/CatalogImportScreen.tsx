import { useCatalogImport } from '../../hooks/useCatalogImport';
import { ChooseFileStep } from './ChooseFileStep';
import { DoneStep } from './DoneStep';
import { ReviewStep } from './ReviewStep';

export function CatalogImportScreen() {
  const { step, problem, chooseFile, applyImport } = useCatalogImport();
  if (step.name === 'choose') return <ChooseFileStep problem={problem} onChooseFile={chooseFile} />;
  if (step.name === 'done') return <DoneStep review={step.review} />;
  return (
    <ReviewStep
      // A different outcome starts at the top, with every row shown.
      key={step.review.digest}
      fileName={step.file.name}
      review={step.review}
      problem={problem}
      onChooseFile={chooseFile}
      onApply={applyImport}
    />
  );
}
