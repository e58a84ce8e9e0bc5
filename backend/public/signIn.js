/** The sign-in page's behaviour. src/accounts/page renders its views and all of its text. */

/* global document, location, SimpleWebAuthnBrowser */

const REQUEST_TIMEOUT_MS = 15_000;

/** `code` selects the message to show, by its `data-error` attribute. */
class PageError extends Error {
  /** @param {string} code */
  constructor(code) {
    super(`Sign-in failed: ${code}`);
    this.code = code;
  }
}

/** @param {string} id */
function getElement(id) {
  const element = document.getElementById(id);
  if (!element) throw new Error(`The page has no element with id=${id}`);
  return element;
}

/** @param {string} id */
function getInput(id) {
  return /** @type {HTMLInputElement} */ (getElement(id));
}

/** @param {string | undefined} code Undefined hides the current message. */
function showError(code) {
  const messages = [...getElement('errors').querySelectorAll('p')];
  const hasMessage = messages.some((message) => message.dataset.error === code);
  const visibleCode = code && !hasMessage ? 'unexpected' : code;
  for (const message of messages) message.hidden = message.dataset.error !== visibleCode;
}

/** @param {string} viewId */
function showView(viewId) {
  showError(undefined);
  for (const section of document.querySelectorAll('section'))
    section.hidden = section.id !== viewId;
  const view = getElement(viewId);
  (view.querySelector('input') ?? view.querySelector('h1'))?.focus();
}

/**
 * Posts `fields` with the attempt token, and returns the reply's JSON, if any.
 *
 * @param {string} path
 * @param {object} fields
 * @param {string} validationErrorCode The code to throw when the server rejects a field's format.
 */
async function postJson(path, fields = {}, validationErrorCode = 'passkey_invalid') {
  const response = await fetch(path, {
    method: 'POST',
    headers: { 'Content-Type': 'application/json' },
    body: JSON.stringify({ attemptToken: getInput('attempt-token').value, ...fields }),
    signal: AbortSignal.timeout(REQUEST_TIMEOUT_MS),
  }).catch(() => {
    throw new PageError('offline');
  });
  if (response.status === 204) return undefined;
  const reply = await response.json();
  if (response.ok) return reply;
  throw new PageError(
    reply.error.code === 'invalid_request' ? validationErrorCode : reply.error.code,
  );
}

/**
 * @param {Error} error
 * @returns {never}
 */
function throwAuthenticatorError(error) {
  throw new PageError(
    error.name === 'NotAllowedError' ? 'passkey_cancelled' : 'passkey_unsupported',
  );
}

/**
 * Chrome on Android may block a scripted redirect to an app, so the view also holds a link.
 *
 * @param {{ redirectUrl: string }} reply
 */
function redirectToApp({ redirectUrl }) {
  getElement('app-link').setAttribute('href', redirectUrl);
  showView('redirect');
  location.replace(redirectUrl);
}

async function registerPasskey() {
  const optionsJSON = await postJson('/auth/passkey/registration-options');
  const credential = await SimpleWebAuthnBrowser.startRegistration({ optionsJSON }).catch(
    throwAuthenticatorError,
  );
  redirectToApp(await postJson('/auth/passkey/registration', { credential }));
}

async function assertPasskey() {
  const optionsJSON = await postJson('/auth/passkey/assertion-options');
  const credential = await SimpleWebAuthnBrowser.startAuthentication({ optionsJSON }).catch(
    throwAuthenticatorError,
  );
  redirectToApp(await postJson('/auth/passkey/assertion', { credential }));
}

async function sendRecoveryCode() {
  const email = getInput('email').value;
  await postJson('/auth/recovery/code', { email }, 'email_invalid');
  getElement('recipient').textContent = email;
  getInput('code').value = '';
  showView('recovery_code');
}

async function verifyRecoveryCode() {
  const fields = { email: getInput('email').value, code: getInput('code').value };
  await postJson('/auth/recovery/verification', fields, 'email_code_incorrect');
  showView('recovery_passkey');
}

/**
 * Runs `action` with every button disabled, and shows its error above the form's button.
 *
 * @param {Element} form
 * @param {() => Promise<void>} action
 */
async function submitForm(form, action) {
  const buttons = document.querySelectorAll('button');
  showError(undefined);
  form.insertBefore(getElement('errors'), form.querySelector('button'));
  for (const button of buttons) button.disabled = true;
  try {
    await action();
  } catch (error) {
    const code = error instanceof PageError ? error.code : 'unexpected';
    if (code === 'passkey_unknown' && form.closest('#sign_in')) showView('unknown_passkey');
    else showError(code);
  } finally {
    for (const button of buttons) button.disabled = false;
  }
}

const ACTIONS = { registerPasskey, assertPasskey, sendRecoveryCode, verifyRecoveryCode };
for (const [name, action] of Object.entries(ACTIONS)) {
  for (const form of document.querySelectorAll(`form[data-action="${name}"]`)) {
    form.addEventListener('submit', (event) => {
      event.preventDefault();
      void submitForm(form, action);
    });
  }
}

for (const button of document.querySelectorAll('button')) {
  const viewId = button.dataset.view;
  if (viewId) button.addEventListener('click', () => showView(viewId));
}

getElement('language-toggle').addEventListener('click', () => {
  document.documentElement.lang = document.documentElement.lang === 'en' ? 'zh-TW' : 'en';
});

// Apple's callback arrives with the redirect URL already in the link.
const initialRedirectUrl = document.getElementById('app-link')?.getAttribute('href');
if (initialRedirectUrl) location.replace(initialRedirectUrl);
