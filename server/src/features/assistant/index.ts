export { indexCatalogue, type Catalogue } from './matching/catalogue';
export { freshMemory, type Memory } from './memory';
export { replyTo, type Reply } from './reply';
