export type { ItemFields } from './changesBetween';
export {
  addItem,
  changeItem,
  deleteItem,
  discardRefusal,
  sellOne,
  undoSale,
} from './editing';
export { blankItem, type Edit, type SellerItem } from './edits';
export { typedIn, type Refusal } from './refusals';
export { searchItems } from './searchItems';
export {
  selectIsWaiting,
  selectItem,
  selectItems,
  selectItemsOnSale,
} from './selectors';
export { editAccepted, editRefused } from './sending';
export { useItems } from './useItems';
export { stockInWords } from './wording';
