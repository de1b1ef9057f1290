import { createContext, type ReactNode, use, useRef } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';

/** Scrolls the page to a height within its content. */
export const ScrollToContext = createContext<(y: number) => void>(() => undefined);

interface Props {
  isLinked: boolean;
  className?: string;
  children: ReactNode;
}

/** A section of a `PicturePage`, at which the page opens if the link was to it. */
export function LinkTarget({ isLinked, ...section }: Props): ReactNode {
  const scrollTo = use(ScrollToContext);
  const isDue = useRef(isLinked);

  function arrive({ nativeEvent }: LayoutChangeEvent): void {
    if (isDue.current) scrollTo(nativeEvent.layout.y);
    isDue.current = false;
  }

  return <View {...section} onLayout={arrive} />;
}
