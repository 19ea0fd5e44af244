import en from '../en/dataExport.json';
import es from '../es/dataExport.json';
import zh from '../zh/dataExport.json';

export const dataExport = { en, es, zh };
