import { DEMO_LOGINS } from '../../demo/logins';
import { DEMO_PINS } from '../../demo/sharedDevice';

export function TestLogins({ onSignIn }: { onSignIn(role: string): void }) {
  return (
    <section>
      <h2>Test logins</h2>
      {Object.entries(DEMO_LOGINS).map(([role, { displayName, email, password }]) => (
        <div key={role} className="row">
          <div>
            {displayName}, {role}
            <p>
              <code>{email}</code> · <code>{password}</code>
            </p>
          </div>
          <button aria-label={`Sign in as ${role}`} onClick={() => onSignIn(role)}>
            Sign in
          </button>
        </div>
      ))}
      <div className="row">
        <div>
          Shared device, all three
          <p>
            PINs: Alex <code>{DEMO_PINS.admin}</code>, Mia <code>{DEMO_PINS.manager}</code>, Tom{' '}
            <code>{DEMO_PINS.staff}</code>
          </p>
        </div>
        <button aria-label="Sign in as a shared device" onClick={() => onSignIn('shared')}>
          Sign in
        </button>
      </div>
    </section>
  );
}
