import * as readers from '../services/papers/readers';
import { action } from './core/queries';

export const rememberLanguage = action(readers.rememberLanguage);
