import type { Account } from '@/services/account/account';

import { handleMessageDelta, handleToolCall, handleTurnEnd } from './message-events';
import { handleJobUpdate, handleSyncChanged } from './record-events';

/** Each handler declares its own payload type from the generated API types. */
type SocketEventHandler = (account: Account, payload: never) => void;

export const SOCKET_EVENT_HANDLERS: Record<string, SocketEventHandler> = {
  'job:update': handleJobUpdate,
  'message:delta': handleMessageDelta,
  'message:done': handleTurnEnd,
  'message:failed': handleTurnEnd,
  'sync:changed': handleSyncChanged,
  'tool:call': handleToolCall,
};
