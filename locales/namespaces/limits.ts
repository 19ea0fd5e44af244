import en from '../en/limits.json';
import es from '../es/limits.json';
import zh from '../zh/limits.json';

export const limits = { en, es, zh };
