import { html, raw } from 'hono/html';

export type Html = ReturnType<typeof html>;

const STYLES = `
  :root {
    color-scheme: light dark;
    --page: #f1f3f6; --card: #fff; --text: #1d2129; --muted: #565e6c; --line: #c9ced6;
    --accent: #1558c0; --on-accent: #fff; --error: #b3261e;
  }
  @media (prefers-color-scheme: dark) {
    :root {
      --page: #14171c; --card: #1f242c; --text: #e9ecf1; --muted: #a9b1bf; --line: #49515e;
      --accent: #a3c2fa; --on-accent: #0a2552; --error: #f2b8b5;
    }
  }
  * { box-sizing: border-box; }
  body { margin: 0; background: var(--page); color: var(--text); font: 16px/1.45 system-ui, sans-serif; }
  header { padding: 8px 16px; background: #ffe9b0; color: #4d3800; font-size: 14px; text-align: center; }
  main { max-width: 600px; margin: 0 auto; padding: 16px; overflow-wrap: anywhere; }
  h1 { margin: 0 0 4px; font-size: 26px; font-weight: 500; }
  h2, legend { margin: 0 0 4px; padding: 0; font-size: 18px; font-weight: 500; }
  p { margin: 4px 0 12px; color: var(--muted); white-space: pre-line; }
  small { display: block; color: var(--muted); font-size: 14px; font-weight: 400; }
  a { color: var(--accent); }
  img { display: block; max-width: 100%; max-height: 320px; margin: 8px 0; border-radius: 8px; }
  section { margin-bottom: 12px; padding: 20px; border-radius: 14px; background: var(--card); }
  fieldset { min-width: 0; margin: 0; padding: 0; border: 0; overflow-x: auto; }
  label { display: flex; align-items: center; gap: 12px; min-height: 44px; padding: 4px 0; }
  label img { max-height: 96px; }
  input, select, textarea, button { font: inherit; color: inherit; }
  input, select, textarea {
    width: 100%; padding: 10px 12px; border: 1px solid var(--line); border-radius: 8px;
    background: var(--card);
  }
  [type='radio'], [type='checkbox'] { flex: none; width: 20px; height: 20px; margin: 0; accent-color: var(--accent); }
  button {
    min-height: 44px; padding: 0 24px; border: 0; border-radius: 22px; background: var(--accent);
    color: var(--on-accent); font-weight: 500; cursor: pointer;
  }
  button:active { opacity: 0.7; }
  table { width: 100%; border-spacing: 0; font-size: 14px; overflow-wrap: normal; }
  th, td { height: 44px; padding: 0 2px; font-weight: 400; text-align: center; }
  th[scope='row'] { text-align: left; }
  .secondary { background: none; color: var(--accent); }
  .account {
    width: 100%; padding: 12px 0; border-bottom: 1px solid var(--line); border-radius: 0;
    background: none; color: inherit; text-align: left;
  }
  .actions { display: flex; flex-direction: row-reverse; gap: 8px; margin-top: 16px; }
  .other { white-space: nowrap; }
  .scale-labels { display: flex; justify-content: space-between; }
  .error { color: var(--error); }
`;

export function renderPage(title: string, content: Html): Html {
  return html`<!doctype html>
    <html lang="en">
      <head>
        <meta charset="utf-8" />
        <meta name="viewport" content="width=device-width, initial-scale=1" />
        <link rel="icon" href="data:," />
        <title>${title}</title>
        ${raw(`<style>${STYLES}</style>`)}
      </head>
      <body>
        <header>Local stand-in for Google. No real account is used.</header>
        <main>${content}</main>
      </body>
    </html>`;
}

export function renderMessagePage(title: string, message: string): Html {
  return renderPage(
    title,
    html`<section>
      <h1>${title}</h1>
      <p>${message}</p>
    </section>`,
  );
}
