import addFormats from 'ajv-formats';
import Ajv from 'ajv/dist/2020';
import { expect } from 'vitest';

const strictly = addFormats(new Ajv({ allowUnionTypes: true, keywords: ['components'] }));
/** An address and its headers hold only text. */
const asText = addFormats(new Ajv({ coerceTypes: true }));

function expectValid(ajv, schema, value, what) {
  expect(ajv.validate(schema, value) || ajv.errorsText(), what).toBe(true);
}

function typeAndValueOf({ body, headers }) {
  if (body instanceof FormData) {
    return [
      'multipart/form-data',
      Object.fromEntries([...body].map(([name, value]) => [name, String(value)])),
    ];
  }
  return Buffer.isBuffer(body)
    ? [headers['content-type'], String(body)]
    : ['application/json', body];
}

export function expectRequestFits({ parameters, requestBody }, request, what) {
  const { 'content-type': _, ...headers } = request.headers ?? {};
  const given = { ...request.params, ...request.query, ...headers };
  for (const { name, in: place, required, schema } of parameters) {
    const key = place === 'header' ? name.toLowerCase() : name;
    if (required || key in given) expectValid(asText, schema, given[key], `${what}: ${name}`);
    delete given[key];
  }
  expect(given, `${what}: undocumented parameters`).toEqual({});
  if (request.body === undefined) return expect(requestBody?.required, what).toBeFalsy();
  const [type, value] = typeAndValueOf(request);
  expect(Object.keys(requestBody?.content ?? {}), what).toContain(type);
  expectValid(strictly, requestBody.content[type].schema, value, `${what}: its body`);
}

export function expectReplyFits({ responses }, components, { status, headers, body, size }, what) {
  expect(Object.keys(responses), what).toContain(String(status));
  const { content, headers: promised = {} } = responses[status];
  for (const name of Object.keys(promised))
    expect(headers, what).toHaveProperty(name.toLowerCase());
  if (!content) return expect(size, what).toBe(0);
  const [type] = headers['content-type'].split(';');
  expect(Object.keys(content), what).toContain(type);
  const value = Buffer.isBuffer(body) ? String(body) : body;
  expectValid(strictly, { ...content[type].schema, components }, value, `${what}: its reply`);
}
