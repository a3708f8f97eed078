import {createElement} from './createElement';

const BANNER_DURATION_MS = 6000;

export function hideBanner() {
  document.querySelector('.system-banner')?.remove();
}

/** Shows a banner above the app, in place of the previous one. */
export function showBanner({title, body = '', onPress}) {
  hideBanner();
  const banner = createElement(
    'button',
    {className: 'system-banner'},
    createElement('strong', {}, title),
    body,
  );
  banner.onclick = () => {
    banner.remove();
    onPress?.();
  };
  document.body.append(banner);
  setTimeout(() => banner.remove(), BANNER_DURATION_MS);
}
