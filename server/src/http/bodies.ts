import { MAX_BATCH_BYTES, MAX_BATCH_ITEMS, Refusal } from '@field-service/domain';
import type { FastifyRequest } from 'fastify';

/** Route options for a body whose `field` is a batch. Its length is checked before its items are. */
export function batchOf(field: string) {
  return {
    bodyLimit: MAX_BATCH_BYTES,
    preValidation: async ({ body }: FastifyRequest) => {
      const items = (body as Record<string, unknown> | null)?.[field];
      if (Array.isArray(items) && items.length > MAX_BATCH_ITEMS) {
        throw new Refusal('too_large', `A batch holds at most ${MAX_BATCH_ITEMS} ${field}.`);
      }
    },
  };
}

/** The form's `file`, whole, and its text fields, in whichever order they come. */
export async function readForm(
  request: FastifyRequest,
): Promise<{ bytes: Buffer; text: Map<string, unknown> }> {
  const text = new Map<string, unknown>();
  let bytes: Buffer | undefined;
  try {
    for await (const part of request.parts()) {
      if (part.type === 'field') text.set(part.fieldname, part.value);
      else if (part.fieldname === 'file') bytes = await part.toBuffer();
      else part.file.resume();
    }
  } catch (error) {
    if ((error as { statusCode?: number }).statusCode === 413) throw error;
    throw new Refusal('invalid', 'The body must be a whole multipart form.');
  }
  if (!bytes) throw new Refusal('invalid', 'file: is missing from the form');
  return { bytes, text };
}
