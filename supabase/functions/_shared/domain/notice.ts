import { z } from 'zod/v3';

const kindSchema = z.enum(['order', 'funding', 'security', 'decoder', 'ticket']);

export type Notice = {
  id: string;
  kind: z.infer<typeof kindSchema>;
  /** The order, funding, decoder or ticket that the notice is about. */
  subjectId?: string;
  title: string;
  body: string;
  read: boolean;
  createdAt: string;
};

/** Travels unseen with a notice outside the app, and says whose it is and what a tap opens. */
export const noticeLinkSchema = z.object({
  id: z.string().uuid(),
  userId: z.string().uuid(),
  kind: kindSchema,
  subjectId: z.string().uuid().optional(),
});
export type NoticeLink = z.infer<typeof noticeLinkSchema>;

export const trayNoticeSchema = z.object({ title: z.string().min(1), body: z.string().min(1), link: noticeLinkSchema });
export type TrayNotice = z.infer<typeof trayNoticeSchema>;

/** A phone's own address for pushes, as Google or Apple issued it. */
export const pushTokenSchema = z.object({ platform: z.enum(['android', 'ios']), value: z.string().min(1) });
export type PushToken = z.infer<typeof pushTokenSchema>;
