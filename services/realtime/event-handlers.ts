import type { Account } from '@/services/account/account';

import {
  handleMessageDelta,
  handleMessageSnapshot,
  handleStoredMessage,
  handleTurnEnd,
} from './message-events';
import { handleJobUpdate, handleSyncChanged } from './record-events';

/** Each handler declares its own payload type from the generated API types. */
type SocketEventHandler = (account: Account, payload: never) => void;

export const SOCKET_EVENT_HANDLERS: Record<string, SocketEventHandler> = {
  'handoff:result': handleStoredMessage,
  'job:update': handleJobUpdate,
  'message:delta': handleMessageDelta,
  'message:done': handleTurnEnd,
  'message:failed': handleTurnEnd,
  'message:snapshot': handleMessageSnapshot,
  'sync:changed': handleSyncChanged,
  'tool:call': handleStoredMessage,
};
