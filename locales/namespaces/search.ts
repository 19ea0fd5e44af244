import en from '../en/search.json';
import es from '../es/search.json';
import zh from '../zh/search.json';

export const search = { en, es, zh };
