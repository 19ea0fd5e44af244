import en from '../en/notes.json';
import es from '../es/notes.json';
import zh from '../zh/notes.json';

export const notes = { en, es, zh };
