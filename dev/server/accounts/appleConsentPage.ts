import { htmlEscape } from 'escape-goat';

const STYLE = `
  body { max-width: 360px; margin: 15vh auto; padding: 0 20px; font: 16px/1.5 system-ui; }
  label, input, button { display: block; box-sizing: border-box; width: 100%; font: inherit; }
  input, button { min-height: 48px; margin: 6px 0 12px; padding: 0 12px; border-radius: 8px; }`;

function renderDocument(bodyHtml: string): string {
  return `<!doctype html><html lang="en"><meta name="viewport" content="width=device-width">
    <title>Apple stand-in</title><style>${STYLE}</style>${bodyHtml}</html>`;
}

/** The form posts to the page's own URL, whose query holds the authorization request. */
export function renderConsentPage(): string {
  return renderDocument(`<h1>Apple stand-in</h1>
    <p>A local substitute for Sign in with Apple. Each address is one Apple Account.</p>
    <form method="post">
      <label>Apple Account <input name="email" type="email" value="investor@example.com" required></label>
      <button name="decision" value="allow">Continue</button>
      <button name="decision" value="cancel" formnovalidate>Cancel</button>
    </form>`);
}

/** Delivers `fields` to `redirectUri` as `response_mode=form_post` does. */
export function renderFormPost(redirectUri: string, fields: Record<string, string>): string {
  const inputs = Object.entries(fields).map(
    ([name, value]) => htmlEscape`<input type="hidden" name="${name}" value="${value}">`,
  );
  return renderDocument(`<form method="post" action="${htmlEscape(redirectUri)}">
    ${inputs.join('')}</form><script>document.forms[0].submit()</script>`);
}
