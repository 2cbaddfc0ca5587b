import { todoDetailsSchema } from '@evenhouse/core/contracts/todos';
import { useRef, useState, type ReactElement } from 'react';
import { StyleSheet, View, type TextInput } from 'react-native';
import { newClientId } from '../../api/client';
import { useForm } from '../../hooks/useForm';
import { t } from '../../locales';
import { enqueue } from '../../stores/outbox';
import { useStyles, type Theme } from '../../theme';
import { IconButton } from '../ui/IconButton';
import { TextField } from '../ui/TextField';
import { TodoSheet } from './TodoSheet';

/** Keeps the keyboard open, so that a whole list can be typed in one go. */
export function QuickAdd(): ReactElement {
  const styles = useStyles(createStyles);
  const input = useRef<TextInput>(null);
  const [isDetailed, setDetailed] = useState(false);
  const form = useForm({
    initial: { text: '' },
    schema: todoDetailsSchema,
    onSubmit: async (details): Promise<void> => {
      await enqueue('todo', { ...details, clientId: newClientId() });
      form.reset();
    },
  });

  function add(): void {
    input.current?.focus();
    void form.submit();
  }

  return (
    <View style={styles.bar}>
      <TextField
        ref={input}
        label={t('todos.quickAdd')}
        placeholder={t('todos.quickAdd')}
        hideLabel
        {...form.field('text')}
        error={form.errors.text ?? form.error}
        // A phone reads the first of these and a browser the second.
        submitBehavior="submit"
        blurOnSubmit={false}
        enterKeyHint="done"
        onSubmitEditing={() => (form.values.text ? add() : input.current?.blur())}
        trailing={
          <View style={styles.buttons}>
            <IconButton
              icon="options-outline"
              label={t('todos.addWithDetails')}
              onPress={() => setDetailed(true)}
            />
            <IconButton icon="add" variant="filled" label={t('common.add')} onPress={add} />
          </View>
        }
      />
      {isDetailed && (
        <TodoSheet
          text={form.values.text}
          onSaved={() => form.reset()}
          onClose={() => setDetailed(false)}
        />
      )}
    </View>
  );
}

const createStyles = ({ gutter, space }: Theme) =>
  StyleSheet.create({
    bar: { paddingHorizontal: gutter, paddingVertical: space.sm },
    buttons: { flexDirection: 'row', padding: 2 },
  });
