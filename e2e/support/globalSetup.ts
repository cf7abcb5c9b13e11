import { execFileSync } from 'node:child_process';

export default function buildOnce(): void {
  if (process.env.WEB_DIR) return;
  execFileSync(process.execPath, ['bin/multistop.js', 'build'], { stdio: 'inherit' });
}
