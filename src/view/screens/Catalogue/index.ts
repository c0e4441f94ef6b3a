export { CatalogueScreen } from './Catalogue';
