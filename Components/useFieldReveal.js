import { createContext, useCallback, useRef } from 'react';
import { space } from '../styles/tokens';

/** A field calls this with the ref of its view, to be kept on screen. */
export const RevealFieldContext = createContext(() => {});

/** Keeps the field in use on screen when the keyboard shrinks its scroll view. */
export function useFieldReveal() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const view = useRef({ field: null, top: 0, height: 0 });

  const reveal = useCallback((field) => {
    view.current.field = field;
    field?.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const { top: shownTop, height: shownHeight } = view.current;
      if (top >= shownTop && top + height <= shownTop + shownHeight) return;
      scrollRef.current?.scrollTo({ y: top - space.sm, animated: false });
    });
  }, []);

  const onLayout = ({ nativeEvent }) => {
    view.current.height = nativeEvent.layout.height;
    reveal(view.current.field);
  };
  const onScroll = ({ nativeEvent }) => {
    view.current.top = nativeEvent.contentOffset.y;
  };

  return { reveal, scrollRef, contentRef, onLayout, onScroll };
}
