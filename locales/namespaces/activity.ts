import en from '../en/activity.json';
import es from '../es/activity.json';
import zh from '../zh/activity.json';

export const activity = { en, es, zh };
