import { listAssignableRoles, listGrantablePermissions, type MemberFields } from '@lidmark/domain';
import { useWatch, type Control } from 'react-hook-form';
import { useAccount } from '../../hooks/useSession';
import { CheckboxRow, ChipGroup, FormField, ListGroup, SwitchRow } from '../ui';
import { PERMISSION_TEXT, ROLE_TEXT } from './teamText';

function setIncluded<Value>(values: Value[], value: Value, isIncluded: boolean): Value[] {
  const others = values.filter((other) => other !== value);
  return isIncluded ? [...others, value] : others;
}

/** Role, sites and permissions, limited to what the signed-in user may grant. */
export function AccessFields({ control }: { control: Control<MemberFields> }) {
  const { user, sites } = useAccount();
  const role = useWatch({ control, name: 'role' });
  const roleOptions = listAssignableRoles(user)
    .map((value) => ({ value, label: ROLE_TEXT[value].name }))
    .reverse();

  return (
    <>
      <FormField control={control} name="role" label="Role" hint={ROLE_TEXT[role].description}>
        {(input) => <ChipGroup accessibilityLabel="Role" options={roleOptions} {...input} />}
      </FormField>
      {role !== 'admin' && (
        <FormField control={control} name="siteIds" label="Sites">
          {({ value, onChange }) => (
            <ListGroup>
              {sites.map((site) => (
                <CheckboxRow
                  key={site.id}
                  title={site.name}
                  hasStrikethrough={false}
                  isChecked={value.includes(site.id)}
                  onChange={(isChecked) => onChange(setIncluded(value, site.id, isChecked))}
                />
              ))}
            </ListGroup>
          )}
        </FormField>
      )}
      {role === 'staff' && (
        <FormField control={control} name="permissions" label="Permissions">
          {({ value, onChange }) => (
            <ListGroup>
              {listGrantablePermissions(user).map((permission) => (
                <SwitchRow
                  key={permission}
                  title={PERMISSION_TEXT[permission].name}
                  subtitle={PERMISSION_TEXT[permission].description}
                  value={value.includes(permission)}
                  onChange={(isOn) => onChange(setIncluded(value, permission, isOn))}
                />
              ))}
            </ListGroup>
          )}
        </FormField>
      )}
    </>
  );
}
