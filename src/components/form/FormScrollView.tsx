import { createContext, type ReactNode, type RefObject, use, useRef } from "react";
import {
  Keyboard,
  ScrollView,
  type ScrollViewInstance,
  type ScrollViewProps,
  View,
  type ViewInstance,
} from "react-native";

import { PAGE_SCROLL_PROPS } from "../screen/page-scroll-props";

const REVEAL_MARGIN = 16;

const RevealFieldContext = createContext<(fieldRef: FieldRef) => void>(() => undefined);

type FieldRef = RefObject<ViewInstance | null>;

/** Returns the ref for a field's frame, and the function that scrolls that frame into view. */
export const useFieldReveal = (): [FieldRef, () => void] => {
  const fieldRef = useRef<ViewInstance>(null);
  const revealField = use(RevealFieldContext);
  return [fieldRef, () => revealField(fieldRef)];
};

type Props = Pick<ScrollViewProps, "style" | "contentContainerStyle"> & { children: ReactNode };

/** Keeps the active field in view, with its error and suggestions, as the keyboard opens. */
export const FormScrollView = ({ children, ...styleProps }: Props) => {
  const scrollRef = useRef<ScrollViewInstance>(null);
  const contentRef = useRef<ViewInstance>(null);
  const activeFieldRef = useRef<FieldRef>(null);
  const viewportRef = useRef({ offset: 0, height: 0 });

  const scrollToActiveField = () => {
    if (!contentRef.current) {
      return;
    }
    activeFieldRef.current?.current?.measureLayout(
      contentRef.current,
      (_x, top, _width, height) => {
        const viewport = viewportRef.current;
        const offsetForBottom = top + height + REVEAL_MARGIN - viewport.height;
        const offset = Math.min(top, Math.max(viewport.offset, offsetForBottom));
        if (viewport.height > 0 && offset !== viewport.offset) {
          scrollRef.current?.scrollTo({ y: offset });
        }
      },
    );
  };

  const revealField = (fieldRef: FieldRef) => {
    activeFieldRef.current = fieldRef;
    scrollToActiveField();
  };

  return (
    <ScrollView
      {...PAGE_SCROLL_PROPS}
      {...styleProps}
      ref={scrollRef}
      scrollEventThrottle={50}
      onScroll={({ nativeEvent }) => {
        viewportRef.current.offset = nativeEvent.contentOffset.y;
      }}
      onScrollBeginDrag={() => {
        activeFieldRef.current = null;
      }}
      onLayout={({ nativeEvent }) => {
        viewportRef.current.height = nativeEvent.layout.height;
        scrollToActiveField();
      }}
      onContentSizeChange={() => {
        if (Keyboard.isVisible()) {
          scrollToActiveField();
        }
      }}
    >
      <View ref={contentRef} collapsable={false} className="gap-4">
        <RevealFieldContext value={revealField}>{children}</RevealFieldContext>
      </View>
    </ScrollView>
  );
};
