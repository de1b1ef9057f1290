import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { goBack } from '@/src/utils/goBack';

import { FieldScroller } from './FieldScroller';
import { IconButton } from './IconButton';
import { Text } from './Text';

interface Props {
  /** A tab has a large title, a page has a way back, and a form can be closed. */
  kind?: 'tab' | 'page' | 'form';
  title?: string;
  /** Buttons at the end of the title's row. */
  actions?: ReactNode;
  /** Stays in view, above the keyboard too. */
  footer?: ReactNode;
  /** False for a screen that holds a list, which scrolls by itself. */
  scrolls?: boolean;
  /** For a screen that is shown outside the router. */
  onBack?: () => void;
  children: ReactNode;
}

export function Screen({
  kind = 'page',
  scrolls = true,
  onBack = goBack,
  ...props
}: Props): ReactNode {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const isTab = kind === 'tab';

  return (
    <View
      className="flex-1 bg-paper"
      style={{ paddingTop: insets.top, paddingBottom: isTab ? 0 : insets.bottom }}
    >
      <KeyboardAvoidingView behavior="padding" className="flex-1">
        {(!isTab || props.title !== undefined) && (
          <View className="min-h-16 flex-row items-center gap-3 px-4 py-2">
            {kind === 'page' && (
              <IconButton icon={ArrowLeft} label={t('common.back')} onPress={onBack} />
            )}
            {kind === 'form' && <IconButton icon={X} label={t('common.close')} onPress={onBack} />}
            <View className="flex-1">
              {props.title !== undefined && (
                <Text role="heading" variant={isTab ? 'title' : 'heading'} numberOfLines={2}>
                  {props.title}
                </Text>
              )}
            </View>
            <View className="flex-row gap-2">{props.actions}</View>
          </View>
        )}

        {scrolls ? (
          <FieldScroller contentClassName="grow gap-3 px-4 pb-6">{props.children}</FieldScroller>
        ) : (
          <View className="flex-1">{props.children}</View>
        )}

        {props.footer && <View className="gap-2 px-4 pb-4 pt-2">{props.footer}</View>}
      </KeyboardAvoidingView>
    </View>
  );
}
