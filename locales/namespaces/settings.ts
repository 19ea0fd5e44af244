import en from '../en/settings.json';
import es from '../es/settings.json';
import zh from '../zh/settings.json';

export const settings = { en, es, zh };
