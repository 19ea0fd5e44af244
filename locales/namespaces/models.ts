import en from '../en/models.json';
import es from '../es/models.json';
import zh from '../zh/models.json';

export const models = { en, es, zh };
