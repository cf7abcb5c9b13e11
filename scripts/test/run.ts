import { availableParallelism } from 'node:os';
import { shellInto } from './shell';
import { AFTERWARDS, SIDE_BY_SIDE, type Step } from './steps';

type Outcome = 'passed' | 'failed' | 'skipped';

const known = Object.keys({ ...SIDE_BY_SIDE, ...AFTERWARDS });
const asked = process.argv.length > 2 ? process.argv.slice(2) : known;
if (asked.some((name) => !known.includes(name))) {
  console.error(`Usage: npm test [-- step...]\nSteps: ${known.join(', ')}`);
  process.exit(2);
}

const results: { outcome: Outcome; line: string }[] = [];

async function runStep(name: string, step: Step): Promise<void> {
  console.log(`Started ${name}`);
  const started = Date.now();
  const output: (Buffer | string)[] = [];
  let outcome: Outcome = 'passed';
  let remark = '';
  try {
    const result = await step(shellInto((chunk) => output.push(chunk)));
    if (result) [outcome, remark] = ['skipped', `: ${result.skipped}`];
  } catch (error) {
    outcome = 'failed';
    output.push(`${(error as Error).message}\n`);
  }
  const line = `${name} ${outcome} (${Math.round((Date.now() - started) / 1000)} s)${remark}`;
  results.push({ outcome, line });
  console.log(`\n== ${line} ==\n${output.join('')}`);
}

async function runAll(steps: Record<string, Step>): Promise<void> {
  const waiting = Object.entries(steps).filter(([name]) => asked.includes(name));
  const lane = async () => {
    for (let next; (next = waiting.shift());) await runStep(...next);
  };
  await Promise.all(Array.from({ length: availableParallelism() }, lane));
}

await runAll(SIDE_BY_SIDE);
await runAll(AFTERWARDS);

const count = (wanted: Outcome) => results.filter(({ outcome }) => outcome === wanted).length;
console.log(results.map(({ line }) => line).join('\n'));
console.log(
  `Steps: ${count('passed')} passed, ${count('failed')} failed, ${count('skipped')} skipped`,
);
if (count('failed') > 0) process.exitCode = 1;
