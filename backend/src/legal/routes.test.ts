import { afterAll, expect, test } from 'vitest';
import { startTestApp } from '../../testing/testApp';

const backend = await startTestApp({ env: { OPERATOR_NAME: 'Pack & <Post> Ltd' } });
afterAll(backend.close);

test.each(['/terms', '/privacy'])('%s is public and names the operator, as text', async (path) => {
  expect((await backend.visitor.get(path)).body).toContain('Pack &amp; &lt;Post&gt; Ltd');
});
