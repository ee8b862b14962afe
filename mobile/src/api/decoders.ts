import type { SavedDecoder } from '@shikena/domain/decoders';
import { callDatabase } from './calls';
import { amendHome, homeQuery } from './home';
import { queryClient } from './queryClient';

type DecoderEdit = { id: string; nickname?: string; reminders?: boolean };

async function showDecoders(decoders: SavedDecoder[]): Promise<void> {
  // An answer that is already on its way would undo the change.
  await queryClient.cancelQueries({ queryKey: homeQuery.queryKey });
  amendHome(() => ({ decoders }));
}

export async function editDecoder({ id, nickname, reminders }: DecoderEdit): Promise<void> {
  await showDecoders(await callDatabase('edit_decoder', { p_id: id, p_nickname: nickname, p_reminders: reminders }));
}

export async function removeDecoder(id: string): Promise<void> {
  await showDecoders(await callDatabase('remove_decoder', { p_id: id }));
}
