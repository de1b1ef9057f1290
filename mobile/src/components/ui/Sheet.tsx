import {
  Actionsheet,
  ActionsheetBackdrop,
  ActionsheetContent,
  ActionsheetDragIndicator,
  ActionsheetDragIndicatorWrapper,
} from '@gluestack-ui/themed/build/components/Actionsheet';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useOverlay } from '@/src/hooks/ui/useOverlay';
import { usePalette } from '@/src/theme/usePalette';

import { FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';
import { Text } from './Text';

// No class gives `box-none`, which lets taps beside the sheet reach the backdrop.
const styles = StyleSheet.create({ overBackdrop: { flex: 1, pointerEvents: 'box-none' } });

interface Props {
  open: boolean;
  title: string;
  onClose: () => void;
  /** Stays in view below what scrolls. */
  footer?: ReactNode;
  /** Drawn at the app's root, outside the screen's contexts. Keep a form's state inside them. */
  children: ReactNode;
}

/** A choice or a short form that slides up over the screen. */
export function Sheet({ open, title, onClose, footer, children }: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const palette = usePalette();

  useOverlay(title, open);

  return (
    <Actionsheet isOpen={open} onClose={onClose}>
      <ActionsheetBackdrop aria-hidden tabIndex={-1} />
      <KeyboardAvoidingView
        behavior="padding"
        // The keyboard may cover the room that is left for the home bar.
        keyboardVerticalOffset={-insets.bottom}
        style={[styles.overBackdrop, { paddingTop: insets.top }]}
      >
        <ActionsheetContent
          aria-label={title}
          aria-modal
          style={{ backgroundColor: palette.card }}
          onAccessibilityEscape={onClose}
        >
          <ActionsheetDragIndicatorWrapper>
            <ActionsheetDragIndicator />
          </ActionsheetDragIndicatorWrapper>

          <View className="flex-row items-center gap-2 pb-2 pl-4 pr-2">
            <Text role="heading" variant="heading" className="flex-1">
              {title}
            </Text>
            <IconButton shape="bare" icon={X} label={t('common.close')} onPress={onClose} />
          </View>

          <FieldScroller contentClassName="gap-3 px-4 pb-5">{children}</FieldScroller>

          {footer && <View className="gap-2 px-4 pb-4 pt-2">{footer}</View>}
          <View style={{ height: insets.bottom }} />
        </ActionsheetContent>
      </KeyboardAvoidingView>
    </Actionsheet>
  );
}
