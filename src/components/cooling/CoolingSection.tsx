import { useCoolingProgress } from '../../hooks/useCoolingProgress';
import { ListGroup, SectionHeader } from '../ui';
import { CoolingRow } from './CoolingRow';

/** Home's countdowns. Empty while nothing is cooling. */
export function CoolingSection() {
  const coolingProgress = useCoolingProgress();
  if (coolingProgress.length === 0) return null;
  return (
    <>
      <SectionHeader title="Cooling" />
      <ListGroup>
        {coolingProgress.map((progress) => (
          <CoolingRow key={progress.log.id} progress={progress} />
        ))}
      </ListGroup>
    </>
  );
}
