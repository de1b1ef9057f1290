import { tva } from '@gluestack-ui/nativewind-utils/tva';
import type { ReactNode } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import type { Tone } from '@/src/theme/tokens';

const variants = {
  title: 'font-strong text-[30px] leading-[38px]',
  heading: 'font-strong text-[22px] leading-[27px]',
  name: 'font-strong text-[16px] leading-[22px]',
  body: 'font-words text-[16px] leading-[23px]',
  small: 'font-words text-[14px] leading-[19px]',
  smallStrong: 'font-strong text-[14px] leading-[19px]',
  caption: 'font-words text-[12px] leading-[16px]',
  label: 'font-strong text-[11px] uppercase leading-[16px] tracking-[1px]',
  figure: 'font-figure text-[19px] leading-[26px]',
  digits: 'font-digits text-[12px] leading-[17px]',
};

const tones: Record<Tone, string> = {
  ink: 'text-ink',
  faint: 'text-faint',
  pine: 'text-pine',
  rust: 'text-rust',
  sky: 'text-sky',
  alarm: 'text-alarm',
  inverse: 'text-inverse',
};

/** How far text follows the phone's text size. */
export const LARGEST_SCALE = 2;

/** As on both platforms, what is large already grows less, or its words would break in two. */
const LESSER_SCALES: Partial<Record<keyof typeof variants, number>> = { title: 1.3, heading: 1.5 };

const textStyle = tva({ variants: { variant: variants, tone: tones } });

interface Props extends TextProps {
  variant?: keyof typeof variants;
  tone?: Tone;
  'aria-live'?: 'polite';
}

export function Text({ variant = 'body', tone, className, ...props }: Props): ReactNode {
  const usualTone = variant === 'label' ? 'faint' : 'ink';

  return (
    <NativeText
      className={textStyle({ variant, tone: tone ?? usualTone, class: className })}
      maxFontSizeMultiplier={LESSER_SCALES[variant] ?? LARGEST_SCALE}
      // React Native's Text, unlike its View, does not pass `aria-live` on.
      accessibilityLiveRegion={props['aria-live']}
      {...props}
    />
  );
}
