import en from '../en/auth.json';
import es from '../es/auth.json';
import zh from '../zh/auth.json';

export const auth = { en, es, zh };
