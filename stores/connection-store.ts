import { createStore, type StoreApi } from 'zustand';

export interface ConnectionState {
  isDeviceOnline: boolean;
  socketStatus: 'connecting' | 'connected' | 'failed';
  hasSyncFailed: boolean;
}

export function createConnectionStore(): StoreApi<ConnectionState> {
  return createStore<ConnectionState>(() => ({
    isDeviceOnline: true,
    socketStatus: 'connecting',
    hasSyncFailed: false,
  }));
}
