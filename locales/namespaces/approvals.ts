import en from '../en/approvals.json';
import es from '../es/approvals.json';
import zh from '../zh/approvals.json';

export const approvals = { en, es, zh };
