import { useEffect, useState } from 'react';
import type { CaughtMail } from '../../mail/mailCatcher';

const POLL_INTERVAL_MS = 2000;

export function CaughtMailList({ listMail }: { listMail(): Promise<CaughtMail[]> }) {
  const [inbox, setInbox] = useState<CaughtMail[] | null>([]);
  useEffect(() => {
    const pollInbox = () => listMail().then(setInbox, () => setInbox(null));
    const intervalId = setInterval(pollInbox, POLL_INTERVAL_MS);
    return () => clearInterval(intervalId);
  }, [listMail]);

  return (
    <section>
      <h2>Mail</h2>
      {inbox === null && <p>The mail catcher is not answering.</p>}
      {inbox?.length === 0 && <p>Password reset codes arrive here.</p>}
      {inbox
        ?.map(({ to, subject, text }, index) => (
          <article key={index}>
            <strong>{subject}</strong> to {to}
            <p>{text}</p>
          </article>
        ))
        .reverse()}
    </section>
  );
}
