import {execFile, spawn} from 'node:child_process';
import {generateKeyPairSync} from 'node:crypto';
import {once} from 'node:events';
import * as fs from 'node:fs/promises';
import {tmpdir} from 'node:os';
import path from 'node:path';
import {promisify} from 'node:util';
import {expect, onTestFinished} from 'vitest';
import {createSigningChain} from '../../dev/server/store/certificates';
import manifest from '../../package.json';

const SOURCES = [
  'package.json',
  'contract',
  'server',
  'scripts/buildServer.ts',
];

/** A folder with the server's source and production dependencies: no dev/, and no dev package. */
async function install() {
  const root = await fs.mkdtemp(path.join(tmpdir(), 'kerbfind-production-'));
  for (const source of SOURCES) {
    await fs.cp(source, path.join(root, source), {recursive: true});
  }
  await fs.cp('.env.example', path.join(root, '.env'));
  for (const name of [...Object.keys(manifest.dependencies), '.bin']) {
    const link = path.join(root, 'node_modules', name);
    await fs.mkdir(path.dirname(link), {recursive: true});
    await fs.symlink(path.resolve('node_modules', name), link);
  }
  return root;
}

async function makeSettings(root) {
  const {privateKey} = generateKeyPairSync('ec', {namedCurve: 'P-256'});
  const {rootCertificate} = await createSigningChain();
  await fs.writeFile(
    `${root}/key.p8`,
    privateKey.export({type: 'pkcs8', format: 'pem'}),
  );
  await fs.writeFile(`${root}/root.cer`, rootCertificate);
  return {
    PORT: '0',
    PHOTO_DIR: 'photos',
    OPERATOR_NAME: 'Wrenmoor Reuse',
    CONTACT_EMAIL: 'hello@kerbfind.example',
    APPLE_TEAM_ID: 'TEAM123456',
    APP_BUNDLE_ID: 'app.kerbfind',
    APPLE_SIGN_IN_KEY_ID: 'SIGNIN1234',
    APPLE_SIGN_IN_KEY_FILE: 'key.p8',
    GOOGLE_CLIENT_IDS: 'ios.example, web.example',
    APNS_KEY_ID: 'APNS123456',
    APNS_KEY_FILE: 'key.p8',
    APP_APPLE_ID: '1234567890',
    APPLE_ROOT_CERTIFICATE_FILE: 'root.cer',
  };
}

// Only what finds Node and PostgreSQL, so that no setting leaks in from the shell.
const inherited = Object.fromEntries(
  Object.entries(process.env).filter(([name]) =>
    /^(PATH|HOME|PG.*)$/.test(name),
  ),
);

function npmStart(cwd, settings) {
  const env = {...inherited, npm_config_update_notifier: 'false', ...settings};
  const child = spawn('npm', ['start', '--silent'], {cwd, env});
  const exitCode = once(child, 'close').then(([code]) => code);
  let output = '';
  child.stdout.on('data', text => (output += text));
  child.stderr.on('data', text => (output += text));
  onTestFinished(async () => {
    child.kill();
    await exitCode;
  });

  async function says(pattern) {
    await expect.poll(() => output, {timeout: 50_000}).toMatch(pattern);
    return output.match(pattern);
  }

  return {
    exitCode,
    lines: () => output.trim().split('\n'),
    listening: async () => (await says(/Listening at ([^"]+)"/))[1],
    terminate: () => child.kill('SIGTERM'),
  };
}

/** Runs `npm run build` as an operator would. `start` then runs `npm start`. */
export async function buildForProduction() {
  const root = await install();
  await promisify(execFile)('npm', ['run', 'build'], {cwd: root});
  return {
    root,
    settings: await makeSettings(root),
    start: settings => npmStart(root, settings),
    remove: () => fs.rm(root, {recursive: true}),
  };
}
