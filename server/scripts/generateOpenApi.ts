import { writeFileSync } from 'node:fs';

import { OpenAPIHono, type RouteConfig } from '@hono/zod-openapi';

import * as countRoutes from '../src/counts/countRoutes';
import * as diagnosticRoutes from '../src/diagnostics/diagnosticRoutes';
import * as driveRoutes from '../src/drive/driveRoutes';
import * as formRoutes from '../src/forms/formRoutes';
import * as healthRoutes from '../src/health/healthRoutes';
import * as imageRoutes from '../src/images/imageRoutes';
import * as oauthRoutes from '../src/oauth/oauthRoutes';
import * as sessionRoutes from '../src/sessions/sessionRoutes';
import * as sharingRoutes from '../src/sharing/sharingRoutes';

const ROUTE_MODULES: Record<string, RouteConfig>[] = [
  healthRoutes,
  oauthRoutes,
  sessionRoutes,
  formRoutes,
  imageRoutes,
  sharingRoutes,
  driveRoutes,
  countRoutes,
  diagnosticRoutes,
];

/** `additionalProperties: {}` is JSON Schema's default, but it generates an index signature. */
function omitDefaultKeyword(key: string, value: unknown): unknown {
  return key === 'additionalProperties' && JSON.stringify(value) === '{}' ? undefined : value;
}

const app = new OpenAPIHono();
app.openAPIRegistry.registerComponent('securitySchemes', 'sessionToken', {
  type: 'http',
  scheme: 'bearer',
});
for (const route of ROUTE_MODULES.flatMap((routeModule) => Object.values(routeModule))) {
  app.openAPIRegistry.registerPath(route);
}
const document = app.getOpenAPI31Document({
  openapi: '3.1.0',
  info: { title: 'Formfold API', version: '1.0.0' },
  security: [{ sessionToken: [] }],
});

const outputPath = process.argv[2] ?? new URL('../openapi.json', import.meta.url);
writeFileSync(outputPath, `${JSON.stringify(document, omitDefaultKeyword, 2)}\n`);
