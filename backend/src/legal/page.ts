import escapeHtml from 'escape-html';

export interface LegalDocument {
  title: string;
  /** Paragraphs by heading. */
  sections: Record<string, string[]>;
}

const STYLE = `
  body { margin: 0; background: #F8FAFC; color: #1E293B; font: 1.0625rem/1.55 system-ui, sans-serif }
  main { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; overflow-wrap: anywhere }
  h1 { color: #0B5C56 }
  h2 { margin: 2rem 0 0; font-size: 1.25rem }`;

export function renderPage(
  { title, sections }: LegalDocument,
  operator: { name: string; email?: string },
): string {
  const orByMail = operator.email ? `, or to ${operator.email}` : '';
  const contact = [`Write to us from the Support tab in the app${orByMail}.`];
  const tag = (name: string, text: string) => `<${name}>${escapeHtml(text)}</${name}>`;
  const body = Object.entries({ ...sections, Contact: contact }).flatMap(([heading, texts]) => [
    tag('h2', heading),
    ...texts.map((text) => tag('p', text)),
  ]);
  return `<!doctype html>
<html lang="en">
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
${tag('title', `${title} · Multistop`)}
<style>${STYLE}</style>
<main>
${tag('h1', title)}
${tag('p', `Multistop is provided by ${operator.name} (“we”).`)}
${body.join('\n')}
</main>
</html>`;
}
