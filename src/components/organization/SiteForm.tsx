import { zodResolver } from '@hookform/resolvers/zod';
import {
  formatTimezone,
  isSiteNameTaken,
  newSiteSchema,
  type NewSite,
  type Site,
} from '@lidmark/domain';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { useAccountChange } from '../../hooks/useAccountChange';
import { useAccount, useSite } from '../../hooks/useSession';
import { showToast } from '../../utils/showToast';
import { SubmitButton } from '../app/SubmitButton';
import { useServerSubmit } from '../app/useServerSubmit';
import {
  AlertBanner,
  ChipGroup,
  FormField,
  FormTextField,
  ListGroup,
  ListItem,
  ScreenLayout,
  useLeaveScreen,
  useUnsavedChangesGuard,
} from '../ui';
import { pickDirtyFields } from './pickDirtyFields';
import { SiteOptionSheet } from './SiteOptionSheet';

const TEMPERATURE_UNIT_OPTIONS = [
  { value: 'C', label: 'Celsius °C' },
  { value: 'F', label: 'Fahrenheit °F' },
] as const;

/** Edits `site`; without one, creates a site that starts from the current site's region. */
export function SiteForm({ site }: { site?: Site }) {
  const { sites } = useAccount();
  const currentSite = useSite();
  const changeAccount = useAccountChange();
  const [pickedField, setPickedField] = useState<'timezone' | 'currency' | null>(null);
  const initial = site ?? { ...currentSite, name: '' };
  const form = useForm({
    resolver: zodResolver(
      newSiteSchema.refine(({ name }) => !isSiteNameTaken(sites, name, site?.id), {
        path: ['name'],
        message: 'Another site has this name',
      }),
    ),
    defaultValues: {
      name: initial.name,
      timezone: initial.timezone,
      currency: initial.currency,
      temperatureUnit: initial.temperatureUnit,
      catalogSourceSiteId: null,
    },
  });
  const { control, formState } = form;
  const { isDirty, dirtyFields } = formState;
  const [timezone, currency] = useWatch({ control, name: ['timezone', 'currency'] });
  const { discardSheet, allowLeaving } = useUnsavedChangesGuard(isDirty);
  const leaveScreen = useLeaveScreen();

  async function saveSite(fields: NewSite) {
    if (site) {
      const body = pickDirtyFields(fields, dirtyFields);
      await changeAccount('updateSite', { params: { siteId: site.id }, body });
    } else {
      await changeAccount('createSite', { body: fields });
    }
    showToast({ message: site ? 'Changes saved' : `${fields.name} added` });
    allowLeaving();
    leaveScreen();
  }
  const submit = useServerSubmit(form, saveSite, { already_exists: 'name' });

  const catalogOptions = [
    { value: null, label: 'Start empty' },
    ...sites.map(({ id, name }) => ({ value: id, label: `Copy ${name}` })),
  ];

  return (
    <ScreenLayout
      title={site ? 'Edit site' : 'Add site'}
      footer={<SubmitButton label={site ? 'Save changes' : 'Create site'} submit={submit} />}
    >
      <FormTextField
        control={control}
        name="name"
        label="Name"
        autoCapitalize="words"
        enterKeyHint="done"
      />
      <ListGroup>
        <ListItem
          icon="time-outline"
          title="Time zone"
          value={formatTimezone(timezone)}
          onPress={() => setPickedField('timezone')}
        />
        <ListItem
          icon="cash-outline"
          title="Currency"
          value={currency}
          onPress={() => setPickedField('currency')}
        />
      </ListGroup>
      {site && dirtyFields.timezone && (
        <AlertBanner
          tone="warning"
          title="The new zone applies from now"
          message="Earlier checks and records keep their times. Labels that are already printed keep the old use-by time."
        />
      )}
      {site && dirtyFields.currency && (
        <AlertBanner
          tone="warning"
          title="Prices aren’t converted"
          message="Past purchases keep their amounts and show in the new currency."
        />
      )}
      <FormField control={control} name="temperatureUnit" label="Temperatures">
        {(input) => (
          <ChipGroup
            accessibilityLabel="Temperatures"
            options={TEMPERATURE_UNIT_OPTIONS}
            {...input}
          />
        )}
      </FormField>
      {!site && (
        <FormField
          control={control}
          name="catalogSourceSiteId"
          label="Catalog"
          hint="A copy has the same items, allergens and shelf lives, without custom or archived items. After that, each site edits its own."
        >
          {(input) => (
            <ChipGroup accessibilityLabel="Catalog" options={catalogOptions} {...input} />
          )}
        </FormField>
      )}
      {pickedField && (
        <SiteOptionSheet
          listName={pickedField === 'timezone' ? 'timezones' : 'currencies'}
          value={pickedField === 'timezone' ? timezone : currency}
          onSelect={(value) => form.setValue(pickedField, value, { shouldDirty: true })}
          onClose={() => setPickedField(null)}
        />
      )}
      {discardSheet}
    </ScreenLayout>
  );
}
