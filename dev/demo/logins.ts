import { deriveId, type Role } from '@lidmark/domain';

export interface DemoLogin {
  id: string;
  displayName: string;
  email: string;
  password: string;
}

const DEMO_PASSWORD = 'kitchen-demo';

export const DEMO_ORGANIZATION_ID = '5d0c1b9e-7a43-4f6e-9b21-3c8e6f0a4d17';
export const DEMO_TIMEZONE = 'Europe/London';

/** Returns the same id in every run, so that a link into the demo kitchen stays valid. */
export function getDemoId(name: string): string {
  return deriveId(DEMO_ORGANIZATION_ID, name);
}

/** Harbour Street, which every demo login opens first. */
export const DEMO_SITE_ID = getDemoId('Harbour Street');
/** Market Lane. */
export const DEMO_SECOND_SITE_ID = getDemoId('Market Lane');

export function createDemoLogin(displayName: string, email: string): DemoLogin {
  return { id: getDemoId(email), displayName, email, password: DEMO_PASSWORD };
}

export const DEMO_LOGINS: Record<Role, DemoLogin> = {
  admin: createDemoLogin('Alex Morgan', 'admin@lidmark.test'),
  manager: createDemoLogin('Mia Kaur', 'manager@lidmark.test'),
  staff: createDemoLogin('Tom Ward', 'cook@lidmark.test'),
};
