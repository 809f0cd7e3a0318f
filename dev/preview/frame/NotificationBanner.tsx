import { useEffect } from 'react';
import { hideBanner, openNotification, useBanner } from '../standIns/notificationCenter';

const SHOWN_MS = 10_000;

export function NotificationBanner() {
  const content = useBanner((state) => state.content);

  useEffect(() => {
    if (!content) return;
    const timer = setTimeout(hideBanner, SHOWN_MS);
    return () => clearTimeout(timer);
  }, [content]);

  if (!content) return null;
  return (
    <section className="banner" aria-label="System notification">
      <button onClick={() => openNotification(content.target)}>
        <small>Stockbed · now</small>
        <strong>{content.title}</strong>
        <span>{content.body}</span>
      </button>
      <button aria-label="Dismiss" onClick={hideBanner}>
        ✕
      </button>
    </section>
  );
}
