import type { IntegrationPublic } from './api.generated';

export type ProviderId = IntegrationPublic['provider'];
