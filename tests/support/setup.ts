import { runCleanups } from './cleanup';

jest.mock('expo-crypto', () => ({ randomUUID: jest.requireActual('node:crypto').randomUUID }));

afterEach(runCleanups);
