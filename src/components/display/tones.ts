import type {ColorName} from '../../theme';

export const tones = {
  primary: {background: 'primaryContainer', foreground: 'onPrimaryContainer'},
  solid: {background: 'primary', foreground: 'onPrimary'},
  neutral: {background: 'surfaceVariant', foreground: 'text'},
  success: {background: 'successContainer', foreground: 'success'},
  warning: {background: 'warningContainer', foreground: 'warning'},
  danger: {background: 'dangerContainer', foreground: 'danger'},
} satisfies Record<string, {background: ColorName; foreground: ColorName}>;

export type Tone = keyof typeof tones;
