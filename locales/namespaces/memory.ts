import en from '../en/memory.json';
import es from '../es/memory.json';
import zh from '../zh/memory.json';

export const memory = { en, es, zh };
