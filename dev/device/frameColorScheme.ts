// Makes the app follow the colour scheme that the panel sets on its frame. The frame's CSS
// `color-scheme` is not enough, because DevTools and browser automation override its effect.
// react-native-web creates its media query when it loads, so import this module first.

const DARK_MEDIA_QUERY = '(prefers-color-scheme: dark)';

function followFrameColorScheme(frame: Element): void {
  const getColorScheme = (): string => frame.getAttribute('data-color-scheme') ?? 'light';
  const matchSystemMedia = window.matchMedia.bind(window);
  // This query never changes by itself, so its listeners receive only the events dispatched below.
  const darkQuery = Object.defineProperty(matchSystemMedia('not all'), 'matches', {
    get: () => getColorScheme() === 'dark',
  });
  window.matchMedia = (query) => (query === DARK_MEDIA_QUERY ? darkQuery : matchSystemMedia(query));

  function applyColorScheme(): void {
    document.documentElement.style.colorScheme = getColorScheme();
    darkQuery.dispatchEvent(new MediaQueryListEvent('change', { matches: darkQuery.matches }));
  }
  const observer = new MutationObserver(applyColorScheme);
  observer.observe(frame, { attributeFilter: ['data-color-scheme'] });
  window.addEventListener('pagehide', () => observer.disconnect());
  applyColorScheme();
}

if (window.frameElement) followFrameColorScheme(window.frameElement);
