import type { ReactElement } from 'react';
import { Label, type LabelProps } from './Label';

/** Whether an amount needs more room than most, if it is to stay on one line of a narrow phone. */
export function isLongAmount(text: string): boolean {
  return text.length > 11;
}

/** The one amount that a card is about. */
export function Figure({ text, tone }: { text: string; tone?: LabelProps['tone'] }): ReactElement {
  return (
    <Label
      numeric
      variant={isLongAmount(text) ? 'title' : 'display'}

      tone={tone}
    >
      {text}
    </Label>
  );
}
