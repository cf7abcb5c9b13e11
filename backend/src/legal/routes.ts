import type { Settings } from '../config/settings';
import type { FeaturePlugin } from '../http/featurePlugin';
import { renderPage } from './page';
import { privacy } from './privacy';
import { terms } from './terms';

export const legalRoutes: FeaturePlugin<{ settings: Settings }> = async (app, { settings }) => {
  const operator = {
    name: settings.OPERATOR_NAME ?? 'the operator of this server',
    email: settings.OPERATOR_EMAIL,
  };
  for (const [path, document] of Object.entries({ '/terms': terms, '/privacy': privacy })) {
    const page = renderPage(document, operator);
    app.get(path, { config: { public: true } }, (_request, reply) =>
      reply.type('text/html; charset=utf-8').send(page),
    );
  }
};
