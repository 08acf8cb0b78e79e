/** As much of an OpenAPI operation as is added to by hand. */
export interface Operation {
  security?: unknown[];
  parameters?: { name: string; in: string; required: boolean; schema: object }[];
  requestBody?: object;
  responses: Record<string, { description?: string; headers?: object; content?: object }>;
}

/** Headers that a reply always has. */
export const headers = (...names: string[]) =>
  Object.fromEntries(names.map((name) => [name, { required: true, schema: { type: 'string' } }]));

export const requestHeader = (name: string, required: boolean, rules: object = {}) => ({
  name,
  in: 'header',
  required,
  schema: { type: 'string', ...rules },
});
