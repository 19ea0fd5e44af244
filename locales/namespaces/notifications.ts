import en from '../en/notifications.json';
import es from '../es/notifications.json';
import zh from '../zh/notifications.json';

export const notifications = { en, es, zh };
