import type { ReactElement } from 'react';

import type { WebPageProps } from '@/shared/ports';

import { derivePageTitle, useFakePageLoad } from '../../views.fake';

/** Most shops forbid framing, so the preview draws a page and requests nothing. */
export function PreviewWebPage(props: WebPageProps): ReactElement {
  useFakePageLoad(props);

  return (
    <div className="web-page">
      <svg viewBox="0 0 350 260" fill="none" stroke="currentColor" strokeWidth="3" aria-hidden>
        <path d="M175 0v88m-12 0h24v18h-24zm-52 84a64 64 0 0 1 128 0zm46 0a18 18 0 0 0 36 0" />
      </svg>
      <h2>{derivePageTitle(props.url)}</h2>
      <p>{props.url}</p>
      <p>On a phone, the shop’s own page loads here.</p>
    </div>
  );
}
