import en from '../en/voice.json';
import es from '../es/voice.json';
import zh from '../zh/voice.json';

export const voice = { en, es, zh };
