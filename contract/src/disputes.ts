import { z } from 'zod';
import { idSchema, timeSchema } from './http';
import { photoUrlSchema } from './photos';
import { paragraphSchema } from './text';

export const MAX_EVIDENCE_PHOTOS = 4;

const evidenceSchema = z
  .array(photoUrlSchema)
  .max(MAX_EVIDENCE_PHOTOS, `Add at most ${MAX_EVIDENCE_PHOTOS} photos`)
  .default([]);

export const problemReportSchema = z.strictObject({
  reason: paragraphSchema(2000).min(1, 'Say what went wrong'),
  photos: evidenceSchema,
});
export type ProblemReport = z.output<typeof problemReportSchema>;

export const disputeAnswerSchema = z.strictObject({
  response: paragraphSchema(2000).min(1, 'Give your side of what happened'),
  photos: evidenceSchema,
});
export type DisputeAnswer = z.output<typeof disputeAnswerSchema>;

export const disputeSchema = z.object({
  id: idSchema,
  reason: z.string(),
  buyerEvidence: z.array(z.string()),
  sellerResponse: z.string().nullable(),
  sellerEvidence: z.array(z.string()),
  outcome: z.enum(['open', 'released', 'refunded']),
  openedAt: timeSchema,
});
export type Dispute = z.infer<typeof disputeSchema>;
