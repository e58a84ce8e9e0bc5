import type { SignInIntent } from '@sanwen/core';
import { htmlEscape } from 'escape-goat';
import type { ApiError } from '../../http/apiError';
import { PAGE_ERRORS, PAGE_TEXT as TEXT, type Translation } from './text';

const ICON_PATHS = {
  key: 'M11.5 12.5a5 5 0 1 0-7 7 5 5 0 0 0 7-7L21 3m-2.5 2.5 3 3m-6 0 2 2',
  mail: 'M5 5h14a2 2 0 0 1 2 2v10a2 2 0 0 1-2 2H5a2 2 0 0 1-2-2V7a2 2 0 0 1 2-2Zm-1.5 2 8.5 6 8.5-6',
  shield: 'M12 3 5 6v5c0 4.5 3 8.2 7 10 4-1.8 7-5.5 7-10V6l-7-3Zm-3 9 2 2 4-4',
  arrow: 'M9 14 4 9l5-5M4 9h10.5a5.5 5.5 0 0 1 0 11H11',
  info: 'M12 3a9 9 0 1 0 0 18 9 9 0 0 0 0-18Zm0 8v5m0-8v.01',
};

interface View {
  icon: keyof typeof ICON_PATHS;
  title: Translation;
  body: Translation;
  controls: string[];
}

/** Renders both languages. The stylesheet shows the one that matches the document's `lang`. */
function renderText([chinese, english]: Translation): string {
  return htmlEscape`<span data-language="zh-TW">${chinese}</span><span data-language="en">${english}</span>`;
}

/** `action` names a handler in public/signIn.js. */
function renderForm(action: string, label: Translation, variant = 'primary', field = ''): string {
  return `<form data-action="${action}" novalidate>
    ${field}<button class="button ${variant}">${renderText(label)}</button>
  </form>`;
}

function renderField(id: string, label: Translation, attributes: string): string {
  return `<label for="${id}">${renderText(label)}</label>
    <input id="${id}" ${attributes} aria-describedby="errors" required />`;
}

function renderViewLink(viewId: string, label: Translation): string {
  return `<button type="button" class="button link" data-view="${viewId}">${renderText(label)}</button>`;
}

function renderView(id: string, { icon, title, body, controls }: View, isVisible: boolean): string {
  return `<section id="${id}" ${isVisible ? '' : 'hidden'}>
    <div class="emblem">
      <svg viewBox="0 0 24 24" aria-hidden="true"><path d="${ICON_PATHS[icon]}" /></svg>
    </div>
    <h1 tabindex="-1">${renderText(title)}</h1>
    <p>${renderText(body)}</p>
    <div class="controls">${controls.join('')}</div>
  </section>`;
}

function createRedirectView(redirectUrl: string): View {
  const link = `<a id="app-link" class="button primary" href="${htmlEscape(redirectUrl)}">
    ${renderText(TEXT.returnToApp)}
  </a>`;
  return { icon: 'arrow', title: TEXT.redirectTitle, body: TEXT.redirectBody, controls: [link] };
}

const EMAIL_FIELD = renderField(
  'email',
  TEXT.emailLabel,
  'inputmode="email" autocomplete="email" autocapitalize="none" spellcheck="false"',
);
const CODE_FIELD = renderField(
  'code',
  TEXT.codeLabel,
  'inputmode="numeric" autocomplete="one-time-code"',
);

/** Keyed by element id. The page opens on the view whose id is the attempt's intent. */
const PASSKEY_VIEWS: Record<string, View> = {
  sign_in: {
    icon: 'key',
    title: TEXT.signInTitle,
    body: TEXT.signInBody,
    controls: [
      renderForm('assertPasskey', TEXT.usePasskey),
      `<p class="divider">${renderText(TEXT.newUser)}</p>`,
      renderForm('registerPasskey', TEXT.createAccount, 'secondary'),
      renderViewLink('recover', TEXT.lostPasskey),
    ],
  },
  reauthenticate: {
    icon: 'shield',
    title: TEXT.reauthenticateTitle,
    body: TEXT.reauthenticateBody,
    controls: [renderForm('assertPasskey', TEXT.usePasskey)],
  },
  unknown_passkey: {
    icon: 'info',
    title: TEXT.unknownPasskeyTitle,
    body: TEXT.unknownPasskeyBody,
    controls: [
      renderForm('registerPasskey', TEXT.createNewAccount),
      renderViewLink('sign_in', TEXT.backToSignIn),
    ],
  },
  recover: {
    icon: 'mail',
    title: TEXT.recoverTitle,
    body: TEXT.recoverBody,
    controls: [
      renderForm('sendRecoveryCode', TEXT.sendCode, 'primary', EMAIL_FIELD),
      renderViewLink('sign_in', TEXT.backToSignIn),
    ],
  },
  recovery_code: {
    icon: 'mail',
    title: TEXT.codeTitle,
    body: TEXT.codeBody,
    controls: [
      '<p id="recipient"></p>',
      renderForm('verifyRecoveryCode', TEXT.verifyCode, 'primary', CODE_FIELD),
      renderViewLink('recover', TEXT.requestAnotherCode),
    ],
  },
  recovery_passkey: {
    icon: 'key',
    title: TEXT.newPasskeyTitle,
    body: TEXT.newPasskeyBody,
    controls: [renderForm('registerPasskey', TEXT.createPasskey)],
  },
  redirect: createRedirectView(''),
};

export function renderPasskeyViews(attemptToken: string, intent: SignInIntent): string {
  const views = Object.entries(PASSKEY_VIEWS).map(([id, view]) =>
    renderView(id, view, id === intent),
  );
  const errors = Object.entries(PAGE_ERRORS).map(
    ([code, message]) => `<p data-error="${code}" hidden>${renderText(message)}</p>`,
  );
  return `<input type="hidden" id="attempt-token" value="${attemptToken}" />
    ${views.join('')}
    <div id="errors" role="alert">${errors.join('')}</div>`;
}

export function renderRedirectView(redirectUrl: string): string {
  return renderView('redirect', createRedirectView(redirectUrl), true);
}

export function renderErrorView({ code, message }: ApiError): string {
  const body =
    PAGE_ERRORS[code === 'sign_in_expired' || code === 'rate_limited' ? code : 'invalid_link'];
  const controls = [
    `<details>
      <summary>${renderText(TEXT.errorDetails)}</summary>
      <code lang="en">${htmlEscape(message)}</code>
    </details>`,
  ];
  return renderView('error', { icon: 'info', title: TEXT.errorTitle, body, controls }, true);
}
