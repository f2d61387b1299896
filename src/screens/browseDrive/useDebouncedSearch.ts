import { useEffect, useState } from 'react';

import { normalizeLine } from '../../domain/text';

const DEBOUNCE_MS = 300;

/** The normalized `text`, once typing has paused. */
export function useDebouncedSearch(text: string): string {
  const [search, setSearch] = useState('');
  useEffect(() => {
    const timer = setTimeout(() => setSearch(normalizeLine(text)), DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [text]);
  return search;
}
