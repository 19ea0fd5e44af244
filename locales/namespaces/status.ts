import en from '../en/status.json';
import es from '../es/status.json';
import zh from '../zh/status.json';

export const status = { en, es, zh };
