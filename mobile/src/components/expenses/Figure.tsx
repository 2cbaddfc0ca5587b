import type { ReactElement } from 'react';
import { Label, type LabelProps } from '../ui/Label';

/** More characters than this do not fit the largest type on a narrow phone. */
const LONG_FIGURE = 11;

/** The one amount that a card is about. */
export function Figure({ text, tone }: { text: string; tone: LabelProps['tone'] }): ReactElement {
  return (
    <Label numeric variant={text.length > LONG_FIGURE ? 'title' : 'display'} tone={tone}>
      {text}
    </Label>
  );
}
