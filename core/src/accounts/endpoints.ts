import { z } from 'zod';
import { defineEndpoints } from '../api/endpoint';
import { accountSchema } from './account';
import { emailAddressSchema, emailCodeSchema } from './contactEmail';
import { authorizationGrantSchema, randomTokenSchema, signInMethodSchema } from './signIn';
import {
  passkeyAssertionSchema,
  passkeyOptionsSchema,
  passkeyRegistrationSchema,
} from './webAuthn';

/** None is a 401, which would sign the app out. */
export const ACCOUNT_ERROR_STATUSES = {
  invalid_grant: 400,
  sign_in_expired: 400,
  passkey_invalid: 400,
  passkey_unknown: 400,
  email_code_incorrect: 400,
  email_code_expired: 400,
  email_rejected: 400,
  fresh_sign_in_required: 403,
  account_mismatch: 403,
  email_in_use: 409,
  email_not_sent: 500,
} as const;

const newSessionSchema = z.object({ token: z.string() });
const attemptSchema = z.object({ attemptToken: randomTokenSchema });
const appRedirectSchema = z.object({ redirectUrl: z.string() });

/** Called by the sign-in page in the system browser, not by the app. */
const signInPageEndpoints = defineEndpoints({
  createPasskeyRegistrationOptions: {
    method: 'POST',
    path: '/auth/passkey/registration-options',
    summary: 'Issue the challenge for a new passkey',
    access: 'public',
    body: attemptSchema,
    response: passkeyOptionsSchema,
  },
  registerPasskey: {
    method: 'POST',
    path: '/auth/passkey/registration',
    summary: 'Register a passkey for a new or recovered account',
    access: 'public',
    body: attemptSchema.extend({ credential: passkeyRegistrationSchema }),
    response: appRedirectSchema,
  },
  createPasskeyAssertionOptions: {
    method: 'POST',
    path: '/auth/passkey/assertion-options',
    summary: 'Issue the challenge for an existing passkey',
    access: 'public',
    body: attemptSchema,
    response: passkeyOptionsSchema,
  },
  verifyPasskeyAssertion: {
    method: 'POST',
    path: '/auth/passkey/assertion',
    summary: 'Authenticate with an existing passkey',
    access: 'public',
    body: attemptSchema.extend({ credential: passkeyAssertionSchema }),
    response: appRedirectSchema,
  },
  sendRecoveryCode: {
    method: 'POST',
    path: '/auth/recovery/code',
    summary: 'Mail a recovery code if the address belongs to an account',
    access: 'public',
    body: attemptSchema.extend({ email: emailAddressSchema }),
  },
  verifyRecoveryCode: {
    method: 'POST',
    path: '/auth/recovery/verification',
    summary: 'Verify a recovery code, which allows the attempt to register a new passkey',
    access: 'public',
    body: attemptSchema.extend({ email: emailAddressSchema, code: emailCodeSchema }),
  },
});

export const accountEndpoints = defineEndpoints({
  listSignInMethods: {
    method: 'GET',
    path: '/auth/methods',
    summary: 'List the sign-in methods that this server offers',
    access: 'public',
    response: z.object({ methods: z.array(signInMethodSchema) }),
  },
  signInWithPasskey: {
    method: 'POST',
    path: '/auth/passkey',
    summary: 'Exchange the single-use code of a passkey sign-in for a session token',
    access: 'public',
    body: authorizationGrantSchema,
    response: newSessionSchema,
  },
  signInWithApple: {
    method: 'POST',
    path: '/auth/apple',
    summary: 'Exchange the single-use code of an Apple sign-in for a session token',
    access: 'public',
    body: authorizationGrantSchema,
    response: newSessionSchema,
  },
  reauthenticate: {
    method: 'POST',
    path: '/me/reauthentication',
    summary: 'Mark this session as freshly signed in',
    access: 'user',
    body: authorizationGrantSchema.extend({ method: signInMethodSchema }),
  },
  signOut: {
    method: 'DELETE',
    path: '/me/session',
    summary: 'End this session',
    access: 'user',
  },
  getAccount: {
    method: 'GET',
    path: '/me',
    summary: 'Get the account, its current tier and the views left today',
    access: 'user',
    response: accountSchema,
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account and all its data',
    access: 'user',
  },
  sendContactEmailCode: {
    method: 'POST',
    path: '/me/email/code',
    summary: 'Mail a confirmation code to a new contact address; needs a fresh sign-in',
    access: 'user',
    body: z.object({ email: emailAddressSchema }),
  },
  confirmContactEmail: {
    method: 'POST',
    path: '/me/email',
    summary: 'Set the contact address, given its confirmation code',
    access: 'user',
    body: z.object({ email: emailAddressSchema, code: emailCodeSchema }),
    response: accountSchema,
  },
  removeContactEmail: {
    method: 'DELETE',
    path: '/me/email',
    summary: 'Remove the contact address; needs a fresh sign-in',
    access: 'user',
    response: accountSchema,
  },
  ...signInPageEndpoints,
});
