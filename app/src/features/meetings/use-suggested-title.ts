import { suggestTitle } from '@forum/core/features/meetings/forms';
import { useEffect, useRef } from 'react';

interface TitledForm {
  getValues: (name: 'title') => string;
  setValue: (name: 'title', value: string) => void;
}

/** Keeps a suggested title in step with `startDate`. A title that the member typed stays. */
export function useSuggestedTitle({ getValues, setValue }: TitledForm, startDate: string): void {
  const suggestion = suggestTitle(startDate);
  const previousSuggestion = useRef(suggestion);
  useEffect(() => {
    if (getValues('title') === previousSuggestion.current) setValue('title', suggestion);
    previousSuggestion.current = suggestion;
  }, [getValues, setValue, suggestion]);
}
