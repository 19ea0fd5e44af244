import en from '../en/history.json';
import es from '../es/history.json';
import zh from '../zh/history.json';

export const history = { en, es, zh };
