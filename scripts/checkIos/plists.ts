import {difference, xor} from 'es-toolkit';
import {readFile} from 'node:fs/promises';
import {createRequire} from 'node:module';
import {z} from 'zod';
import {PRO_PRODUCT_IDS} from '../../contract/products';
import {failOnAny} from './tools';

// Its default export is CommonJS's, which an import would wrap once more.
const {default: plist}: typeof import('@expo/plist') = createRequire(
  import.meta.url,
)('@expo/plist');

/** iOS ends an app that asks for a permission with no reason to show. */
const reason = z.string().min(20);
const names = z.array(z.string()).nonempty();

const PLISTS = {
  'Info.plist': z.object({
    NSCalendarsUsageDescription: reason,
    NSCalendarsWriteOnlyAccessUsageDescription: reason,
    NSCameraUsageDescription: reason,
    NSLocationWhenInUseUsageDescription: reason,
    NSPhotoLibraryUsageDescription: reason,
    NSAppTransportSecurity: z.object({
      NSAllowsArbitraryLoads: z.literal(false),
    }),
    CFBundleURLTypes: z.array(z.object({CFBundleURLSchemes: names})).nonempty(),
    UIAppFonts: names,
    UIApplicationSceneManifest: z.object({UISceneConfigurations: z.object({})}),
    UILaunchScreen: z.object({}),
  }),
  'Kerbfind.entitlements': z.object({
    'aps-environment': z.string(),
    'com.apple.developer.applesignin': names,
    'com.apple.developer.associated-domains': names,
  }),
  'PrivacyInfo.xcprivacy': z.object({
    NSPrivacyTracking: z.literal(false),
    NSPrivacyAccessedAPITypes: z.array(
      z.object({NSPrivacyAccessedAPITypeReasons: names}),
    ),
    NSPrivacyCollectedDataTypes: z.array(
      z.object({NSPrivacyCollectedDataTypePurposes: names}),
    ),
  }),
};

const ownSettingsIn = (text: string) => text.match(/KERBFIND_\w+/g) ?? [];

export async function checkPlists() {
  const declared = ownSettingsIn(
    await readFile('ios/Kerbfind.xcconfig', 'utf8'),
  );
  for (const [name, schema] of Object.entries(PLISTS)) {
    const text = await readFile(`ios/Kerbfind/${name}`, 'utf8');
    const {error} = schema.safeParse(plist.parse(text));
    if (error) {
      throw new Error(`${name}\n${z.prettifyError(error)}`);
    }
    failOnAny(
      difference(ownSettingsIn(text), declared),
      `${name} uses settings that Kerbfind.xcconfig lacks:`,
    );
  }
  return Object.keys(PLISTS).join(', ');
}

const storeKitSchema = z.object({
  subscriptionGroups: z.tuple([
    z.object({subscriptions: z.array(z.object({productID: z.string()}))}),
  ]),
});

export async function checkStoreKitProducts() {
  const text = await readFile('ios/Kerbfind.storekit', 'utf8');
  const [group] = storeKitSchema.parse(JSON.parse(text)).subscriptionGroups;
  const ids = group.subscriptions.map(({productID}) => productID);
  failOnAny(
    xor(ids, Object.values(PRO_PRODUCT_IDS)),
    'Kerbfind.storekit and contract/products.ts differ on:',
  );
  return ids.join(', ');
}
