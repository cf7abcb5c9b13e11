// npm runs "prepare" before packing, also when it installs from a git URL, and the package must
// hold the browser build. It runs it after a plain install too, which needn't wait for a build.
import { execSync } from 'node:child_process';

const isInstall = ['install', 'ci'].includes(process.env.npm_command);
const isInCheckout = process.env.INIT_CWD?.startsWith(process.cwd());
if (!(isInstall && isInCheckout)) execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
