import { z } from 'zod/v3';
import { pushTokenSchema, trayNoticeSchema } from '../domain/notice.ts';

export const PUSH_PATH = '/messages';

export const pushMessageSchema = trayNoticeSchema.extend({
  userId: z.string().uuid(),
  orderId: z.string().uuid().optional(),
  tokens: z.array(pushTokenSchema),
});
export type PushMessage = z.infer<typeof pushMessageSchema>;

export const pushReportSchema = z.object({ status: z.literal('accepted') });
export type PushReport = z.infer<typeof pushReportSchema>;
