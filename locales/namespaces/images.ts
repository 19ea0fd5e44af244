import en from '../en/images.json';
import es from '../es/images.json';
import zh from '../zh/images.json';

export const images = { en, es, zh };
