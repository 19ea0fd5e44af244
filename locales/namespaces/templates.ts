import en from '../en/templates.json';
import es from '../es/templates.json';
import zh from '../zh/templates.json';

export const templates = { en, es, zh };
