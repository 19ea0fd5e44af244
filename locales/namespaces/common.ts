import en from '../en/common.json';
import es from '../es/common.json';
import zh from '../zh/common.json';

export const common = { en, es, zh };
