import type { Network } from '@shikena/domain/phone';
import { plainStorage } from '../device/storage';
import { keptStore } from './keptStore';

/** The network that the user picked by hand for a number, since a ported number keeps its old prefix. */
export const useChosenNetworks = keptStore<Partial<Record<string, Network>>>('chosenNetworks', plainStorage, {});
