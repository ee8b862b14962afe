/** Where a list goes on from: the time and id of the last row given, passed back unchanged. */
export type PageCursor = { at: string; id: string };

export type Page<Row> = { rows: Row[]; next?: PageCursor };
