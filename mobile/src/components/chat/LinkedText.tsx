import { tokenize } from 'linkifyjs';
import type { ReactElement } from 'react';
import { Linking, Platform, StyleSheet, Text } from 'react-native';
import { Label, type LabelProps } from '../ui/Label';
import { toastError } from '../ui/toast';

export interface TextPart {
  text: string;
  url?: string;
}

// Another scheme could start an app or open a file on the reader's phone.
const SAFE_URL = /^(https?|mailto):/i;

export function splitLinks(text: string): TextPart[] {
  return tokenize(text).map((token) => {
    const url = token.toHref('https');
    return { text: token.toString(), url: token.isLink && SAFE_URL.test(url) ? url : undefined };
  });
}

/** A browser gets a real anchor, which the keyboard reaches and the context menu can copy. */
function linkProps(url: string): object {
  return Platform.OS === 'web'
    ? { href: url, hrefAttrs: { target: '_blank', rel: 'noopener noreferrer' } }
    : { onPress: () => Linking.openURL(url).catch(toastError) };
}

export function LinkedText({
  parts,
  children,
  ...label
}: LabelProps & { parts: TextPart[] }): ReactElement {
  return (
    <Label {...label}>
      {parts.map(({ text, url }, index) =>
        url ? (
          <Text key={index} role="link" style={styles.link} {...linkProps(url)}>
            {text}
          </Text>
        ) : (
          text
        ),
      )}
      {children}
    </Label>
  );
}

const styles = StyleSheet.create({ link: { textDecorationLine: 'underline', fontWeight: '600' } });
