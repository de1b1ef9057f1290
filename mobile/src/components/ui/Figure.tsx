import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from './Text';

interface Props {
  label: string;
  value: string | null;
  unit?: string;
  /** Marks the value with "≈". */
  estimated?: boolean;
  /** Smaller, for a full row on a narrow screen. */
  compact?: boolean;
  /** Stands where a null value would, in place of a plain "Not recorded". */
  missing?: ReactNode;
}

/** A number under its label. */
export function Figure({ label, value, unit, estimated, compact, missing }: Props): ReactNode {
  const { t } = useTranslation();

  return (
    <View role="group" aria-label={label} className="grow">
      <Text variant="label" className={compact ? 'tracking-[0px]' : undefined}>
        {label}
      </Text>
      {value === null ? (
        (missing ?? (
          <Text variant="small" tone="faint" className="leading-[26px]">
            {t('common.notRecorded')}
          </Text>
        ))
      ) : (
        <Text variant="figure" className={compact ? 'text-[15px] leading-[26px]' : undefined}>
          {estimated && (
            <Text variant="digits" className="text-[15px] leading-[26px]">
              ≈
            </Text>
          )}
          {value}
          {unit && <Text variant="caption" tone="faint">{`\u00A0${unit}`}</Text>}
        </Text>
      )}
    </View>
  );
}

/** Figures side by side, which wrap on a narrow screen or with large text. */
export function Figures({ children }: { children: ReactNode }): ReactNode {
  return <View className="flex-row flex-wrap gap-x-4 gap-y-2">{children}</View>;
}
