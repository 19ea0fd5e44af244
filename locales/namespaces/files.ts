import en from '../en/files.json';
import es from '../es/files.json';
import zh from '../zh/files.json';

export const files = { en, es, zh };
