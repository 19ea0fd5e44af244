import en from '../en/browsing.json';
import es from '../es/browsing.json';
import zh from '../zh/browsing.json';

export const browsing = { en, es, zh };
