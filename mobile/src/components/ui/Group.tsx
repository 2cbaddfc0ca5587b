import { Children, Fragment, isValidElement, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { space, type Tone } from '../../theme';
import { Card } from './Card';
import { Divider } from './Divider';
import { Label } from './Label';
import { SectionLabel } from './SectionLabel';

interface GroupProps {
  children: ReactNode;
  label?: string;
  /** Beside the label. */
  trailing?: ReactNode;
  /** A sentence under the card. */
  note?: string;
  /** `danger` for destructive actions. */
  tone?: Tone;
  /** For fields: padding and gaps in place of dividers. */
  form?: boolean;
}

function divided(children: ReactNode): ReactNode {
  return Children.toArray(children).map((child, index) => (
    <Fragment key={isValidElement(child) ? child.key : index}>
      {index > 0 && <Divider />}
      {child}
    </Fragment>
  ));
}

/** A small label over one card of rows. */
export function Group({ children, label, trailing, note, tone, form }: GroupProps): ReactElement {
  return (
    <View style={styles.group}>
      {label ? <SectionLabel label={label} trailing={trailing} /> : null}
      <Card flush={!form} tone={tone}>
        {form ? children : divided(children)}
      </Card>
      {note ? (
        <Label variant="small" tone="muted" style={styles.note}>
          {note}
        </Label>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({
  group: { gap: space.sm },
  note: { paddingHorizontal: space.xs },
});
