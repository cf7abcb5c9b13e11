import escapeHtml from 'escape-html';

export class Markup {
  constructor(readonly text: string) {}
}

type Part = Markup | Markup[] | string | false | undefined;

function render(part: Part): string {
  if (Array.isArray(part)) return part.map(render).join('');
  return part instanceof Markup ? part.text : escapeHtml(part || '');
}

/** A template in which every interpolated string is text. */
export const html = (strings: TemplateStringsArray, ...parts: Part[]) =>
  new Markup(String.raw({ raw: strings }, ...parts.map(render)));

export const wholePage = (title: string, style: Markup, content: Markup) =>
  html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <title>${title}</title>
        ${style}
      </head>
      <body>
        <main>${content}</main>
      </body>
    </html>`;
