import en from '../en/agents.json';
import es from '../es/agents.json';
import zh from '../zh/agents.json';

export const agents = { en, es, zh };
