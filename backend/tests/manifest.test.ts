import { expect, test } from 'vitest';
import published from '../../package.json';
import backend from '../package.json';

// npm installs a package's own dependencies, and knows nothing of the workspaces inside it.
test("the installable package depends on all that the backend's workspace does", () => {
  const { tsx: _runsTheSources, ...dependencies } = published.dependencies;
  expect(dependencies).toEqual(backend.dependencies);
});
