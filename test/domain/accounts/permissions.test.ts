import { canAccessSite, hasPermission } from '@lidmark/domain';
import { createTestActor, TEST_SITE_ID } from '../../support/domain';

test.each([
  ['admin', true],
  ['manager', true],
  ['staff', false],
] as const)('role %s has a permission that was not granted: %s', (role, expected) => {
  expect(hasPermission(createTestActor(role, ['editCatalog']), 'manageTeam')).toBe(expected);
});

test.each([
  ['admin', true],
  ['manager', false],
  ['staff', false],
] as const)('role %s can access a site that was not assigned: %s', (role, expected) => {
  expect(canAccessSite({ role, siteIds: [] }, TEST_SITE_ID)).toBe(expected);
});
