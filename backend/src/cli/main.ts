import { Command, Option } from 'commander';
import manifest from '../../../package.json';
import { OperatorError } from '../config/operatorError';
import { isCheckout } from './expo';

// Loaded on demand, so that help and usage errors come at once.
const commands = () => import('./commands');

const program = new Command('multistop')
  .description(manifest.description)
  .version(manifest.version)
  .addHelpText(
    'after',
    `
Settings, from the environment:
  PORT       default 3000; 0 picks a free one
  HOST       default 127.0.0.1
  DATA_DIR   the map and the local database; default .data
  DATABASE_URL, SMTP_URL and JWT_SECRET are needed by "serve".
  docs/server.md has the rest.`,
  );

program
  .command('start')
  .description('serve the app locally, with an embedded database and a simulated store')
  .action(async () => (await commands()).serveWithApp('local'));

program
  .command('serve')
  .description('serve the app in production')
  .action(async () => (await commands()).serveWithApp('production'));

program
  .command('backend')
  .description('run the local backend without the browser app')
  .action(async () => (await commands()).serveBackendAlone());

program
  .command('stand-in')
  .description('run an in-memory backend with fixed places and straight-line legs')
  .option('--delay <ms>', 'hold every call this long', Number)
  .option('--fail', 'answer every call with 503')
  .option('--unauthorized', 'refuse every token with 401')
  .option('--only <path>', 'apply the switches only to paths that start like this')
  .action(async (flags) => (await commands()).serveStandIn(flags));

program
  .command('map')
  .description('manage the map')
  .command('import')
  .description('build roads and the address index from an OpenStreetMap extract')
  .argument('<file-or-url>', 'an .osm.pbf file')
  .addOption(new Option('--drive-on <side>', 'the side of the road').choices(['left', 'right']))
  .action(async (source, { driveOn }) => {
    await (await import('./mapImport')).importMapCommand(source, driveOn);
  });

if (isCheckout) {
  program
    .command('phone')
    .description("run the local backend and Expo's server for a phone on the same network")
    .argument('[expo-options...]', 'passed on to "expo start"')
    .allowUnknownOption()
    .action(async (expoArgs) => (await commands()).serveToPhone(expoArgs));

  program
    .command('build')
    .description('build the app for the browser, if its sources have changed')
    .action(async () => void (await (await import('./webBuild')).ensureWebBuild()));
}

await program.parseAsync().catch((error: unknown) => {
  console.error(error instanceof OperatorError ? error.message : error);
  process.exit(1);
});
