import { newPayLinkSchema } from '@rumfa/contract';
import type { z } from 'zod';
import type { SchemaForm } from '../../elements';

export const draftSchema = newPayLinkSchema.omit({ id: true });

export type Draft = z.output<typeof draftSchema>;
export type DraftForm = SchemaForm<z.input<typeof draftSchema>, Draft>;
