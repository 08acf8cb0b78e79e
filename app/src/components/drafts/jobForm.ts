import { z } from 'zod';
import { lineForm } from '@/components/charges/lineForm';
import { noteForm } from '@/components/notes/noteForm';

const jobForm = z.discriminatedUnion('form', [noteForm, lineForm]);
export type JobForm = z.output<typeof jobForm>;

/** A draft may be another release's. What it lacks is filled in; null when it cannot be opened. */
export const readDraft = (body: unknown): JobForm | null => jobForm.safeParse(body).data ?? null;

const typedWords = z
  .object({ text: z.string(), description: z.string(), price: z.string() })
  .partial();

/** What was typed, also from a draft that cannot be opened, so that it can be entered again. */
export function draftWords(body: unknown): string {
  const { text, description, price } = typedWords.safeParse(body).data ?? {};
  return [text, description, price].filter(Boolean).join(', ');
}
