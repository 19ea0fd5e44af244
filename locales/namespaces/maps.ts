import en from '../en/maps.json';
import es from '../es/maps.json';
import zh from '../zh/maps.json';

export const maps = { en, es, zh };
