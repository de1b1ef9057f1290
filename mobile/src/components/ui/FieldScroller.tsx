import { type ReactNode, type RefObject, useEffect, useEffectEvent, useRef } from 'react';
import { Keyboard, ScrollView, TextInput, type View } from 'react-native';

/** Room for the label above a field, and for an error below it. */
const MARGIN = 36;

interface Props {
  contentClassName: string;
  children: ReactNode;
}

/** Keeps the field that is being typed in above the keyboard, which `ScrollView` on iOS does not. */
export function FieldScroller({ contentClassName, children }: Props): ReactNode {
  const scroller = useRef<ScrollView>(null);
  const content = useRef<View>(null);
  const inView = useRef({ top: 0, height: 0 });

  function revealField(): void {
    if (!Keyboard.isVisible() || !content.current) return;

    // A field that lies outside this content is not measured.
    TextInput.State.currentlyFocusedInput()?.measureLayout(
      content.current,
      (_left, top, _width, height) => {
        const y = Math.min(top + height + MARGIN - inView.current.height, top - MARGIN);
        if (y > inView.current.top) scroller.current?.scrollTo({ y });
      },
    );
  }

  const onKeyboard = useEffectEvent(revealField);

  useEffect(() => {
    const watch = Keyboard.addListener('keyboardDidShow', () => onKeyboard());

    return () => watch.remove();
  }, []);

  return (
    <ScrollView
      ref={scroller}
      innerViewRef={content as RefObject<View>}
      keyboardShouldPersistTaps="handled"
      contentContainerClassName={contentClassName}
      scrollEventThrottle={100}
      onScroll={({ nativeEvent }) => {
        inView.current.top = nativeEvent.contentOffset.y;
      }}
      onLayout={({ nativeEvent }) => {
        inView.current.height = nativeEvent.layout.height;
        revealField();
      }}
      onContentSizeChange={revealField}
    >
      {children}
    </ScrollView>
  );
}
