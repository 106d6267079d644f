import { useController } from 'react-hook-form';
import { CopiesRow } from '../print/CopiesRow';
import { ListGroup, SwitchRow } from '../ui';
import type { ReceiveFieldsProps } from './receiveSchema';

export function LabelFields({ form: { control } }: ReceiveFieldsProps) {
  const { field: printsLabels } = useController({ control, name: 'printsLabels' });
  const { field: copies } = useController({ control, name: 'copies' });
  return (
    <ListGroup>
      <SwitchRow
        title="Print labels"
        subtitle="So it can be scanned like your own prep"
        value={printsLabels.value}
        onChange={printsLabels.onChange}
      />
      {printsLabels.value && (
        <CopiesRow subtitle="One for each pack" value={copies.value} onChange={copies.onChange} />
      )}
    </ListGroup>
  );
}
