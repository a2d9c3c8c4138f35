import { type RefObject, useCallback, useRef } from 'react';
import type { View } from 'react-native';
import type { FormScrollView } from '../ui/FormScreen';

export type RegisterField = (fieldId: string, view: View | null) => void;

interface FieldScroll {
  scrollRef: RefObject<FormScrollView | null>;
  /** For a view at the top of the scrolling content that contains every registered field. */
  contentRef: RefObject<View | null>;
  registerField: RegisterField;
  scrollToField(fieldId: string): void;
}

/** Scrolls a form to one of its fields, which a `ScrollTarget` marks. */
export function useFieldScroll(): FieldScroll {
  const scrollRef = useRef<FormScrollView>(null);
  const contentRef = useRef<View>(null);
  const fieldViewsRef = useRef(new Map<string, View | null>());
  const registerField = useCallback<RegisterField>((fieldId, view) => {
    fieldViewsRef.current.set(fieldId, view);
  }, []);

  function scrollToField(fieldId: string): void {
    if (!contentRef.current) return;
    fieldViewsRef.current
      .get(fieldId)
      ?.measureLayout(contentRef.current, (_x, y) => scrollRef.current?.scrollTo({ y }));
  }

  return { scrollRef, contentRef, registerField, scrollToField };
}
