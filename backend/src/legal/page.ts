import { html, Markup, wholePage } from '../http/html';

export interface LegalDocument {
  title: string;
  /** Paragraphs by heading. */
  sections: Record<string, string[]>;
}

const STYLE = new Markup(`<style>
  body { margin: 0; background: #F8FAFC; color: #1E293B; font: 1.0625rem/1.55 system-ui, sans-serif }
  main { max-width: 40rem; margin: 0 auto; padding: 1rem 1rem 3rem; overflow-wrap: anywhere }
  h1 { color: #0B5C56 }
  h2 { margin: 2rem 0 0; font-size: 1.25rem }
</style>`);

export function renderPage(
  { title, sections }: LegalDocument,
  operator: { name: string; email?: string },
): string {
  const orByMail = operator.email ? `, or to ${operator.email}` : '';
  const contact = [`Write to us from the Support tab in the app${orByMail}.`];
  const body = Object.entries({ ...sections, Contact: contact }).flatMap(([heading, texts]) => [
    html`<h2>${heading}</h2>`,
    ...texts.map((text) => html`<p>${text}</p>`),
  ]);
  const opening = html`<h1>${title}</h1>
    <p>Multistop is provided by ${operator.name} (“we”).</p>`;
  return wholePage(`${title} · Multistop`, STYLE, html`${opening}${body}`).text;
}
