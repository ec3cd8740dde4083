import { useStore } from 'zustand';

import { useRuntime } from '../contexts/RuntimeContext';
import { useLocale } from './useLocale';

/** Returns what laying out the open card's labels needs. */
export function useTextContext() {
  const { drafts, renderer } = useRuntime();
  const cardLanguage = useStore(drafts.store, ({ history }) => history?.present.languageCode);
  const { language } = useLocale();
  return { typography: renderer.typography, language: cardLanguage ?? language };
}
