import { useDialog } from '@react-native-aria/dialog';
import { OverlayContainer } from '@react-native-aria/overlays';
import { type ReactNode, type RefObject, useEffect, useRef } from 'react';
import { Keyboard, ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useBackButton } from '@/src/hooks/ui/useBackButton';
import { useOverlay } from '@/src/hooks/ui/useOverlay';
import { shadows } from '@/src/theme/tokens';

import { Text } from './Text';

const ABOVE_SHEETS = { zIndex: 10_000 };
const MARGIN = 24;

interface Props {
  title: string;
  onClose: () => void;
  children: ReactNode;
}

function DialogBox({ title, onClose, children }: Props): ReactNode {
  const { top, bottom } = useSafeAreaInsets();
  const box = useRef<View>(null);

  // Moves a browser's focus into the dialog. The hook's types know only its elements.
  useDialog({ role: 'alertdialog', 'aria-label': title }, box as unknown as RefObject<HTMLElement>);

  useOverlay(title);
  useBackButton(onClose);
  useEffect(() => Keyboard.dismiss(), []);

  return (
    <View
      className="flex-1 items-center justify-center bg-black/50 px-6"
      style={{ paddingTop: top + MARGIN, paddingBottom: bottom + MARGIN }}
    >
      <View
        ref={box}
        role="alertdialog"
        aria-label={title}
        aria-modal
        tabIndex={-1}
        className="max-h-full w-full max-w-96 rounded-2xl border border-line bg-card outline-none"
        style={shadows.floating}
        onAccessibilityEscape={onClose}
      >
        <ScrollView contentContainerClassName="gap-3 p-5">
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {children}
        </ScrollView>
      </View>
    </View>
  );
}

/** A box over the whole app that wants an answer. It is shown for as long as it is mounted. */
export function Dialog(props: Props): ReactNode {
  return (
    <OverlayContainer accessibilityViewIsModal style={ABOVE_SHEETS}>
      <DialogBox {...props} />
    </OverlayContainer>
  );
}
