import { existsSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';
import { OperatorError } from '../config/operatorError';
import { readSettings, type Mode, type Settings } from '../config/settings';
import { addSwitches, switchesSchema } from '../standIn/switches';
import { assembleBackend } from './assembleBackend';
import { runExpo } from './expo';
import { listen, stop } from './listen';
import { addressForPhone } from './phoneAddress';
import { ensureWebBuild, WEB_BUILD } from './webBuild';

const hasApp = (directory: string) => existsSync(join(directory, 'index.html'));

async function run(settings: Settings) {
  const app = await assembleBackend(settings);
  return { app, port: await listen(app, settings) };
}

export async function serveWithApp(mode: Mode): Promise<void> {
  const settings = readSettings(mode);
  const webDir = settings.WEB_DIR ?? (await ensureWebBuild());
  if (!hasApp(webDir)) throw new OperatorError(`There is no browser build in ${webDir}.`);
  await run({ ...settings, WEB_DIR: webDir });
}

export async function serveBackendAlone(): Promise<void> {
  await run(readSettings('local'));
}

interface StandInFlags {
  delay?: number;
  fail?: boolean;
  unauthorized?: boolean;
  only?: string;
}

export async function serveStandIn({ delay, ...flags }: StandInFlags): Promise<void> {
  const switches = switchesSchema.safeParse({ delayMs: delay, ...flags });
  if (!switches.success) throw new OperatorError('--delay takes milliseconds, up to 120000.');
  const settings = readSettings('stand-in');
  settings.WEB_DIR ??= hasApp(WEB_BUILD) ? WEB_BUILD : undefined;
  const app = await assembleBackend(settings);
  addSwitches(app, switches.data);
  await listen(app, settings);
  console.log('POST /stand-in {delayMs, fail, unauthorized, only} sets its switches.');
}

export async function serveToPhone(expoArgs: string[]): Promise<void> {
  const settings = readSettings('local');
  const namesOneHost = process.env.HOST && !['0.0.0.0', '::'].includes(settings.HOST);
  const host = namesOneHost ? settings.HOST : addressForPhone(networkInterfaces());
  const { app, port } = await run({ ...settings, HOST: host });
  const env = {
    EXPO_PUBLIC_API_URL: `http://${host}:${port}`,
    REACT_NATIVE_PACKAGER_HOSTNAME: host,
  };
  stop(app, await runExpo(['start', ...expoArgs], env));
}
