export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'destructive' | 'accent';

export const TONE_FILL_CLASSES: Record<Tone, string> = {
  neutral: 'bg-muted',
  info: 'bg-info-fill',
  success: 'bg-success-fill',
  warning: 'bg-warning-fill',
  destructive: 'bg-destructive-fill',
  accent: 'bg-accent-fill',
};

export const TONE_COLORS = {
  neutral: 'muted-foreground',
  info: 'info',
  success: 'success',
  warning: 'warning',
  destructive: 'destructive',
  accent: 'accent',
} as const satisfies Record<Tone, string>;
