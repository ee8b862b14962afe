import { html, raw } from 'hono/html';

export type Markup = ReturnType<typeof html>;

const STYLES = `
  * { box-sizing: border-box; }
  body { margin: 0; background: #f1f5f9; color: #0f172a; font: 16px/1.5 system-ui, sans-serif; }
  header { padding: 10px 16px; background: #fde68a; color: #451a03; font-size: 14px; font-weight: 600; text-align: center; }
  main { width: min(420px, 100% - 32px); margin: 24px auto; padding: 24px; border: 1px solid #cbd5e1;
    border-radius: 12px; background: #fff; overflow-wrap: anywhere; }
  h1 { margin: 0; font-size: 20px; }
  p { margin: 8px 0 0; color: #475569; }
  .amount { color: inherit; font-size: 34px; font-weight: 700; }
  .problem { margin: 4px 0 0; color: #b91c1c; }
  form { display: grid; gap: 12px; margin-top: 20px; }
  label { font-weight: 600; }
  input, button { width: 100%; min-height: 48px; padding: 8px 12px; border: 1px solid #64748b; border-radius: 8px;
    background: #fff; color: inherit; font: inherit; }
  button { font-weight: 600; cursor: pointer; }
  button:first-of-type { border-color: #3730a3; background: #3730a3; color: #fff; }
  button:active { opacity: 0.7; }
`;

/** The `html` tag escapes whatever is put into it. */
export function pageFrame(title: string, content: Markup): Markup {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title} · Test gateway</title>
        ${raw(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <header>Test gateway. No real money moves.</header>
        <main>
          <h1>${title}</h1>
          ${content}
        </main>
      </body>
    </html>`;
}

export function closingPage(title: string, news: string): Markup {
  return pageFrame(
    title,
    html`<p>${news}</p>
      <p>Close this page and return to Shikena.</p>`,
  );
}
