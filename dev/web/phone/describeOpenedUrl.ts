export const SETTINGS_URL = 'app-settings:';

const APPS: [RegExp, string][] = [
  [/^mailto:/, 'Mail'],
  [/^(maps:|https?:\/\/maps\.)/, 'Maps'],
  [/^https:\/\/apps\.apple\.com/, 'the App Store'],
];

/** What an iPhone would do with a URL that the app opened. */
export function describeOpenedUrl(url: string) {
  if (url === SETTINGS_URL) {
    return {
      title: 'Opens Settings',
      body: 'Here, permissions are among the preview’s controls.',
    };
  }
  const app = APPS.find(([pattern]) => pattern.test(url))?.[1] ?? 'Safari';
  return {title: `Opens ${app}`, body: url};
}
