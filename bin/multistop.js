#!/usr/bin/env node
import { register } from 'tsx/esm/api';

// Not the tsconfig.json of whichever folder the command is run from.
register({ tsconfig: false });
await import('../backend/src/cli/main.ts');
