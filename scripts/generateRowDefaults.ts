/** Writes each entity's default field values, so that an unsent row looks as the server will store it. */
import { readFileSync, writeFileSync } from 'node:fs';

const OPENAPI_PATH = 'server/openapi.json';
const OUTPUT_PATH = 'src/shared/api/generated/rowDefaults.json';

interface JsonSchema {
  $ref?: string;
  type?: string;
  default?: unknown;
  anyOf?: JsonSchema[];
  items?: JsonSchema;
  properties?: Record<string, JsonSchema>;
}

const schemas: Record<string, JsonSchema> = JSON.parse(readFileSync(OPENAPI_PATH, 'utf8'))
  .components.schemas;

function getDefaultFields(rowSchema: JsonSchema | undefined): Record<string, unknown> {
  const fields = Object.entries(rowSchema?.properties ?? {}).filter(
    ([, field]) => 'default' in field || field.anyOf?.some(({ type }) => type === 'null'),
  );
  return Object.fromEntries(fields.map(([name, field]) => [name, field.default ?? null]));
}

const entities = Object.entries(schemas.EntityRows?.properties ?? {}).map(([entity, { items }]) => {
  const rowSchemaName = items?.$ref?.split('/').pop() ?? '';
  return [entity, getDefaultFields(schemas[rowSchemaName])];
});

writeFileSync(OUTPUT_PATH, `${JSON.stringify(Object.fromEntries(entities), null, 2)}\n`);
