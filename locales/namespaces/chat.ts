import en from '../en/chat.json';
import es from '../es/chat.json';
import zh from '../zh/chat.json';

export const chat = { en, es, zh };
