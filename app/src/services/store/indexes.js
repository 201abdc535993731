export { SEARCH_TABLES } from '../derived/search';
