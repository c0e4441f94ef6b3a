const SHOWN_MS = 8000;

/** Stands in for what a phone shows outside the app. */
export function showBanner(
  title: string,
  body: string,
  onTap?: () => void,
  shownMs = SHOWN_MS,
): void {
  const banner = document.createElement('button');
  banner.textContent = `${title}\n${body.replace(/\s+/g, ' ')}`;
  banner.onclick = () => {
    banner.remove();
    onTap?.();
  };
  document.getElementById('banners')?.append(banner);
  setTimeout(() => banner.remove(), shownMs);
}
