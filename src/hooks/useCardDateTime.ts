import { useId, useState } from 'react';

import { useRuntime } from '../contexts/RuntimeContext';
import type { DateMode } from '../domain/card';
import { combineDateAndTime, getNextFullHour } from '../domain/localDateTime';
import { useOpenCard } from './useOpenCard';

/** The open card's date and time. All changes made through one instance are one undo step. */
export function useCardDateTime() {
  const { drafts } = useRuntime();
  const card = useOpenCard();
  const mergeKey = useId();
  // Shown while the card has no value; it also restores the value after None.
  const [suggestedDateTime, setSuggestedDateTime] = useState(() => getNextFullHour(new Date()));
  const { dateMode } = card;
  const dateTime = card.dateTime ?? suggestedDateTime;

  const updateDateTime = (mode: DateMode, value: string) =>
    drafts.editCard(
      (current) => ({ ...current, dateMode: mode, dateTime: mode === 'none' ? null : value }),
      mergeKey,
    );

  return {
    dateMode,
    dateTime,
    setMode(mode: DateMode) {
      setSuggestedDateTime(dateTime);
      updateDateTime(mode, dateTime);
    },
    setDate: (source: string) =>
      updateDateTime(dateMode === 'none' ? 'both' : dateMode, combineDateAndTime(source, dateTime)),
    setTime: (source: string) => updateDateTime(dateMode, combineDateAndTime(dateTime, source)),
    /** Stores the displayed value, which is only a suggestion until the user has changed something. */
    confirmDateTime: () => updateDateTime(dateMode, dateTime),
  };
}
