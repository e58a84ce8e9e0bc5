import { expect, test } from 'vitest';
import { buildOpenApiDocument } from '../../../scripts/openApi';

test('docs/openapi.json matches the endpoint declarations (update it with `npm run openapi`)', async () => {
  await expect(buildOpenApiDocument()).toMatchFileSnapshot('../../../docs/openapi.json');
});
