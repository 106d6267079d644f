import type { TeamMember } from '@lidmark/domain';
import { StatusBadge } from '../ui';

export function MemberStatusBadge({ member }: { member: TeamMember }) {
  if (member.status === 'disabled') return <StatusBadge label="Disabled" />;
  if (member.mustChangePassword) return <StatusBadge label="Pending" tone="warning" />;
  return <StatusBadge label="Active" tone="success" />;
}
