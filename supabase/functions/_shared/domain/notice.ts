export type Notice = {
  id: string;
  kind: 'order' | 'funding' | 'security' | 'decoder' | 'ticket';
  /** The order, funding, decoder or ticket that the notice is about. */
  subjectId?: string;
  title: string;
  body: string;
  read: boolean;
  createdAt: string;
};
