import { formatTimezone, isAdministrator } from '@lidmark/domain';
import { router } from 'expo-router';
import { useState } from 'react';
import { AccessGuard } from '../../../src/components/app/AccessGuard';
import { OrganizationSheet } from '../../../src/components/organization/OrganizationSheet';
import { DeletionRequestsRow } from '../../../src/components/team/DeletionRequestsRow';
import {
  Button,
  ListGroup,
  ListItem,
  ScreenLayout,
  SectionHeader,
} from '../../../src/components/ui';
import { useAccount } from '../../../src/hooks/useSession';

export default function OrganizationScreen() {
  const { organization, sites } = useAccount();
  const [isEditing, setIsEditing] = useState(false);
  const { name, licenceNumber } = organization;

  return (
    <AccessGuard isAllowed={isAdministrator}>
      <ScreenLayout title="Organization">
        <ListGroup>
          <ListItem
            icon="business-outline"
            title={name}
            subtitle={licenceNumber ? `Licence ${licenceNumber}` : 'Add your licence number'}
            onPress={() => setIsEditing(true)}
          />
        </ListGroup>
        <SectionHeader title="Sites" />
        <ListGroup>
          {sites.map((site) => (
            <ListItem
              key={site.id}
              icon="storefront-outline"
              title={site.name}
              subtitle={`${formatTimezone(site.timezone)} time · ${site.currency} · °${site.temperatureUnit}`}
              onPress={() => router.navigate(`/organization/sites/${site.id}`)}
            />
          ))}
        </ListGroup>
        <Button
          label="Add site"
          icon="add"
          variant="dashed"
          onPress={() => router.navigate('/organization/sites/new')}
        />
        <SectionHeader title="People" />
        <ListGroup>
          <ListItem icon="people-outline" title="Team" onPress={() => router.navigate('/team')} />
          <DeletionRequestsRow />
        </ListGroup>
        {isEditing && <OrganizationSheet onClose={() => setIsEditing(false)} />}
      </ScreenLayout>
    </AccessGuard>
  );
}
