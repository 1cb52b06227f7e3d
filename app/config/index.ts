import {z} from 'zod';

const buildSettingsSchema = z.object({
  KERBFIND_SERVER_HOST: z.hostname(
    'Give the server’s host name alone, such as kerbfind.example.org.',
  ),
  KERBFIND_GOOGLE_CLIENT: z
    .string('Give the part of the iOS client id that comes before “.apps”.')
    .regex(/^[\w-]+$/),
  KERBFIND_YANDEX_KEY: z.string().optional(),
});

/** Checks the build settings, and names each one that is missing or wrong. */
export function readConfig(buildSettings: Record<string, string>) {
  const {data, error} = buildSettingsSchema.safeParse(buildSettings);
  if (error) {
    throw new Error(`Mend ios/Local.xcconfig:\n${z.prettifyError(error)}`);
  }
  return {
    serverUrl: `https://${data.KERBFIND_SERVER_HOST}`,
    googleClientId: `${data.KERBFIND_GOOGLE_CLIENT}.apps.googleusercontent.com`,
    yandexKey: data.KERBFIND_YANDEX_KEY,
  };
}
