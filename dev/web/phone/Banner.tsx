import {useEffect, useState} from 'react';
import logoUrl from '../logo.svg';
import type {Phone} from './createPhone';
import {describeOpenedUrl} from './describeOpenedUrl';

const SHOWN_MS = 6000;

interface Notice {
  title: string;
  body: string;
  onTap?(): void;
}

/** Drops down for a notification, and to say which other app would have opened. */
export function Banner({phone: {notifications, store}}: {phone: Phone}) {
  const [notice, setNotice] = useState<Notice | null>(null);

  useEffect(
    () =>
      notifications.onShown(message =>
        setNotice({...message, onTap: () => notifications.tap(message)}),
      ),
    [notifications],
  );

  useEffect(
    () =>
      store.subscribe(({openedUrls}, before) => {
        const url = openedUrls[before.openedUrls.length];
        if (url) {
          setNotice(describeOpenedUrl(url));
        }
      }),
    [store],
  );

  useEffect(() => {
    const timer = setTimeout(() => setNotice(null), SHOWN_MS);
    return () => clearTimeout(timer);
  }, [notice]);

  if (!notice || !store.getState().showsBanners) {
    return null;
  }
  return (
    <button
      key={notice.title + notice.body}
      className="banner"
      onClick={() => {
        notice.onTap?.();
        setNotice(null);
      }}>
      {notice.onTap && <img src={logoUrl} alt="Kerbfind" />}
      <span>
        <strong>{notice.title}</strong>
        <span className="banner-body">{notice.body}</span>
      </span>
    </button>
  );
}
