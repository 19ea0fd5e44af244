import en from '../en/routines.json';
import es from '../es/routines.json';
import zh from '../zh/routines.json';

export const routines = { en, es, zh };
