export { CatalogueFeedScreen } from './CatalogueFeed';
