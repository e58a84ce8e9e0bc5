/** Defined by the UMD bundle that the sign-in page loads before public/signIn.js. */
declare const SimpleWebAuthnBrowser: typeof import('@simplewebauthn/browser');
