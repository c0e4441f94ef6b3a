import type { SwaggerOptions, SwaggerTransform } from '@fastify/swagger';
import { refusalSchema } from '@rumfa/contract';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import { z } from 'zod';

const bytes = { type: 'string', format: 'binary' };
const plainSuccess = { 200: { type: 'null', description: 'Success' } };
const refusal = z.toJSONSchema(refusalSchema.describe('A refusal'), {
  target: 'openapi-3.0',
});

/** Adds what a route's own schemas leave out: refusals, and a body of bytes. */
const describeRoute: SwaggerTransform = route => {
  const { url, schema = {} } = jsonSchemaTransform(route);
  return {
    url,
    schema: {
      ...schema,
      ...(schema.consumes && { body: bytes }),
      response: { ...(schema.response ?? plainSuccess), default: refusal },
    },
  };
};

export function openApiOptions(publicUrl: string): SwaggerOptions {
  return {
    transform: describeRoute,
    openapi: {
      info: { title: 'Rumfa', version: '1' },
      servers: [{ url: publicUrl }],
      components: {
        securitySchemes: { seller: { type: 'http', scheme: 'bearer' } },
      },
    },
  };
}
