import en from '../en/usage.json';
import es from '../es/usage.json';
import zh from '../zh/usage.json';

export const usage = { en, es, zh };
