import { useMutation } from '@tanstack/react-query';
import { useAccountChange } from '../../hooks/useAccountChange';
import { useUser } from '../../hooks/useSession';
import { runAction } from '../../utils/runAction';
import { SwitchRow } from '../ui';

/** For managers. The switch moves at once, and moves back if the server does not confirm. */
export function CheckAlertsRow() {
  const user = useUser();
  const changeAccount = useAccountChange();
  const change = useMutation({
    mutationFn: (receivesCheckAlerts: boolean) =>
      runAction(() => changeAccount('updateProfile', { body: { receivesCheckAlerts } })),
  });

  return (
    <SwitchRow
      title="Check alerts by e-mail"
      subtitle="Get an e-mail when a check fails or is missed at one of your sites"
      value={change.isPending ? change.variables : user.receivesCheckAlerts}
      isDisabled={change.isPending}
      onChange={change.mutate}
    />
  );
}
