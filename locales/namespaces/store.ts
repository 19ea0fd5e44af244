import en from '../en/store.json';
import es from '../es/store.json';
import zh from '../zh/store.json';

export const store = { en, es, zh };
