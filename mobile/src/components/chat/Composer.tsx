import { MAX_MESSAGE_LENGTH } from '@evenhouse/core/contracts/messages';
import { useRef, type ReactElement } from 'react';
import {
  Platform,
  StyleSheet,
  View,
  type TextInput,
  type TextInputKeyPressEvent,
  type TextStyle,
} from 'react-native';
import { useHouse } from '../../hooks/useHouse';
import { usePhotoAttachment } from '../../hooks/usePhotoAttachment';
import { t } from '../../locales';
import { useStyles, type Theme } from '../../theme';
import { PhotoAttachment } from '../photos/PhotoAttachment';
import { useBottomSpace } from '../ui/bottomSpace';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { toastError } from '../ui/toast';
import { changeDraft, sendDraft, useDraft } from './draft';
import { useTypingSignal } from './useTyping';

// A phone's multiline input grows with its text; a browser's has to be asked.
const GROWING = Platform.select({ web: { fieldSizing: 'content' } as TextStyle });

function isSendKey({ nativeEvent }: TextInputKeyPressEvent): boolean {
  const { key, shiftKey, isComposing } = nativeEvent as Partial<KeyboardEvent>;
  return Platform.OS === 'web' && key === 'Enter' && !shiftKey && !isComposing;
}

export function Composer(): ReactElement {
  const styles = useStyles(createStyles);
  const marginBottom = useBottomSpace();
  const houseId = useHouse().house.id;
  const { text, photoUrl } = useDraft(houseId);
  const upload = usePhotoAttachment((url) => changeDraft(houseId, { photoUrl: url }));
  const signalTyping = useTypingSignal(houseId);
  const input = useRef<TextInput>(null);

  const excess = text.trim().length - MAX_MESSAGE_LENGTH;
  const canSend = Boolean(text.trim() || photoUrl) && excess <= 0 && !upload.uploading;

  function send(): void {
    if (canSend) sendDraft(houseId).catch(toastError);
    if (text) input.current?.focus();
  }

  return (
    <View style={[styles.composer, { marginBottom }]}>
      <PhotoAttachment
        upload={upload}
        url={photoUrl}
        onRemove={() => changeDraft(houseId, { photoUrl: null })}
      />
      <TextField
        ref={input}
        label={t('chat.composer')}
        placeholder={t('chat.composer')}
        hideLabel
        multiline
        value={text}
        error={excess > 0 ? t('chat.tooLong', { count: excess }) : undefined}
        onChange={(typed) => {
          changeDraft(houseId, { text: typed });
          if (typed) signalTyping();
        }}
        onKeyPress={(event) => {
          if (!isSendKey(event)) return;
          event.preventDefault();
          send();
        }}
        inputStyle={[styles.input, GROWING]}
        trailing={
          <View style={styles.buttons}>
            <IconButton icon="camera-outline" label={t('photos.add')} onPress={upload.choose} />
            <IconButton
              icon="arrow-up"
              variant="filled"
              label={t('chat.send')}
              disabled={!canSend}
              onPress={send}
            />
          </View>
        }
      />
    </View>
  );
}

const createStyles = ({ gutter, size, space, type }: Theme) =>
  StyleSheet.create({
    composer: { gap: space.sm, paddingHorizontal: gutter - space.sm, paddingBottom: space.sm },
    input: {
      minHeight: size.target,
      maxHeight: 136,
      paddingVertical: 13,
      paddingRight: 0,
      lineHeight: type.body.lineHeight,
    },
    buttons: { flexDirection: 'row', alignSelf: 'flex-end', padding: 2 },
  });
