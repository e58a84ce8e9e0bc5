import { parseInput } from '@sanwen/backend/http/endpointRouter';
import type { BaseServices } from '@sanwen/backend/services';
import { signInTestUser } from '@sanwen/backend/test/support/testUser';
import { tierSchema } from '@sanwen/core';
import type { Router } from 'express';
import { z } from 'zod';

const signInSchema = z.object({
  name: z
    .string()
    .trim()
    .min(1)
    .max(100)
    .regex(/^\P{Cc}*$/u, 'Expected no control characters'),
  tier: tierSchema.default('free'),
});

export function mountTestSignIn(devRouter: Router, services: BaseServices): void {
  devRouter.post('/sign-in', async (request, response) => {
    const { name, tier } = parseInput(signInSchema, request.body, 'body');
    const { token } = await signInTestUser(services, tier, name);
    response.json({ token });
  });
}
