import en from '../en/schedule.json';
import es from '../es/schedule.json';
import zh from '../zh/schedule.json';

export const schedule = { en, es, zh };
