import en from '../en/handoffs.json';
import es from '../es/handoffs.json';
import zh from '../zh/handoffs.json';

export const handoffs = { en, es, zh };
