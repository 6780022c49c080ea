import { useState } from 'react';
import { useDebounce } from 'use-debounce';

const DEBOUNCE_MS = 300;

/** `searchText` is `text` trimmed and debounced. Clearing `text` clears it at once. */
export function useSearchText() {
  const [text, setText] = useState('');
  const [debouncedText] = useDebounce(text.trim(), DEBOUNCE_MS);
  return { text, setText, searchText: text.trim() === '' ? '' : debouncedText };
}
