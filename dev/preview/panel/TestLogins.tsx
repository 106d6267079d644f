import { DEMO_LOGINS } from '../../demo/logins';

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
    </section>
  );
}
