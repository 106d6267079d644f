import {
  compareKeys,
  isAdministrator,
  matchesSearchTerms,
  splitSearchTerms,
  toSearchKey,
  type TeamMember,
} from '@lidmark/domain';
import { router } from 'expo-router';
import { useMemo, useState } from 'react';
import { useAccount } from '../../hooks/useSession';
import { EmptyView, GroupedList, ListItem, SearchField, type ListSection } from '../ui';
import { MemberStatusBadge } from './MemberStatusBadge';
import { PersonAvatar } from './PersonAvatar';
import { describeSites, ROLE_TEXT } from './teamText';

const SECTION_TITLES = {
  admin: 'Administrators',
  manager: 'Managers',
  staff: 'Staff',
  disabled: 'Disabled accounts',
};

function buildSections(members: readonly TeamMember[], query: string): ListSection<TeamMember>[] {
  const terms = splitSearchTerms(query);
  const matches = members
    .map((member) => ({ member, searchKey: toSearchKey(`${member.displayName} ${member.email}`) }))
    .filter(({ searchKey }) => matchesSearchTerms(searchKey, terms))
    .sort((left, right) => compareKeys(left.searchKey, right.searchKey))
    .map(({ member }) => member);
  return Object.entries(SECTION_TITLES).map(([key, title]) => ({
    key,
    title,
    items: matches.filter(({ role, status }) => key === (status === 'active' ? role : status)),
  }));
}

function MemberRow({ member }: { member: TeamMember }) {
  const { user, sites } = useAccount();
  const hasSeveralSites = !isAdministrator(member) && member.siteIds.length > 1;
  const sitesText = hasSeveralSites
    ? `${member.siteIds.length} sites`
    : describeSites(member, sites);
  return (
    <ListItem
      leading={<PersonAvatar name={member.displayName} />}
      title={member.id === user.id ? `${member.displayName} (you)` : member.displayName}
      subtitle={`${ROLE_TEXT[member.role].name} · ${sitesText}`}
      trailing={<MemberStatusBadge member={member} />}
      onPress={() => router.navigate(`/team/${member.id}`)}
    />
  );
}

function getMemberKey(member: TeamMember): string {
  return member.id;
}

function renderMember(member: TeamMember) {
  return <MemberRow member={member} />;
}

interface MemberListProps {
  members: readonly TeamMember[];
  onRefresh: () => Promise<unknown>;
}

export function MemberList({ members, onRefresh }: MemberListProps) {
  const [query, setQuery] = useState('');
  const sections = useMemo(() => buildSections(members, query), [members, query]);
  return (
    <>
      <SearchField placeholder="Search the team" value={query} onChangeText={setQuery} />
      <GroupedList
        sections={sections}
        getKey={getMemberKey}
        renderItem={renderMember}
        onRefresh={onRefresh}
        empty={
          <EmptyView
            illustration="search"
            title={`Nobody matches “${query.trim()}”`}
            action={{ label: 'Clear search', onPress: () => setQuery('') }}
          />
        }
      />
    </>
  );
}
