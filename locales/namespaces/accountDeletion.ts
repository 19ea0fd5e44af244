import en from '../en/accountDeletion.json';
import es from '../es/accountDeletion.json';
import zh from '../zh/accountDeletion.json';

export const accountDeletion = { en, es, zh };
