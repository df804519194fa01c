import { createContext, useCallback, useRef } from 'react';
import { space } from '../styles/tokens';

/** `reveal(viewRef, roomBelow)` scrolls a field into view, with that much space under it. */
export const RevealFieldContext = createContext(() => {});

/** Keeps the field in use on screen when the keyboard shrinks its scroll view. */
export function useFieldReveal() {
  const scrollRef = useRef(null);
  const contentRef = useRef(null);
  const view = useRef({ revealed: [], top: 0, height: 0 });

  const reveal = useCallback((field, roomBelow = 0) => {
    view.current.revealed = [field, roomBelow];
    field?.current?.measureLayout(contentRef.current, (left, top, width, height) => {
      const { top: shownTop, height: shownHeight } = view.current;
      if (top >= shownTop && top + height + roomBelow <= shownTop + shownHeight) return;
      scrollRef.current?.scrollTo({ y: top - space.sm, animated: false });
    });
  }, []);

  const onLayout = ({ nativeEvent: { layout } }) => {
    const hasShrunk = layout.height < view.current.height;
    view.current.height = layout.height;
    if (hasShrunk) reveal(...view.current.revealed);
  };
  const onScroll = ({ nativeEvent }) => {
    view.current.top = nativeEvent.contentOffset.y;
  };

  return { reveal, scrollRef, contentRef, onLayout, onScroll };
}
