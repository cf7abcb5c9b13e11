// npm runs "prepare" before packing, also when it installs from a git URL, and the package must
// hold the browser build. It runs it after a plain install too, which needn't wait for a build.
import { execSync } from 'node:child_process';

const { npm_command: command, INIT_CWD: startedIn = '' } = process.env;
const isPlainInstall = ['install', 'ci'].includes(command) && startedIn.startsWith(process.cwd());
if (!isPlainInstall) execSync('npm run --silent build', { stdio: ['ignore', 2, 2] });
