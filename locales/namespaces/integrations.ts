import en from '../en/integrations.json';
import es from '../es/integrations.json';
import zh from '../zh/integrations.json';

export const integrations = { en, es, zh };
