import { foldText } from '@evenhouse/core/text/foldText';
import { useState, type ReactElement, type ReactNode } from 'react';
import { FlatList, StyleSheet } from 'react-native';
import { t } from '../../locales';
import { space } from '../../theme';
import { Card } from './Card';
import { CheckMark } from './Checkbox';
import { Divider } from './Divider';
import { Group } from './Group';
import type { IconName } from './Icon';
import { Label } from './Label';
import { Row } from './Row';
import { Sheet } from './Sheet';
import { TextField } from './TextField';

export interface Option<Value> {
  value: Value;
  label: string;
  detail?: string;
  icon?: IconName;
  /** In place of the icon, such as a small avatar. */
  leading?: ReactNode;
}

export interface OptionChoice<Value> {
  options: readonly Option<Value>[];
  value: Value | undefined;
  onChange: (value: Value) => void;
  /** For a long list. Matches labels and details, ignoring case and accents. */
  searchable?: boolean;
}

/** The sheet of `OptionPicker`, for opening from a `Row`. */
export function OptionSheet<Value extends string | number | null>({
  title,
  options,
  value,
  onChange,
  searchable,
  onClose,
}: OptionChoice<Value> & { title: string; onClose: () => void }): ReactElement {
  const [search, setSearch] = useState('');

  const renderOption = (option: Option<Value>): ReactElement => (
    <Row
      key={String(option.value)}
      role="radio"
      checked={option.value === value}
      title={option.label}
      subtitle={option.detail}
      icon={option.icon}
      leading={option.leading}
      trailing={option.value === value ? <CheckMark checked /> : null}
      onPress={() => {
        onClose();
        onChange(option.value);
      }}
    />
  );

  if (!searchable) {
    return (
      <Sheet title={title} onClose={onClose}>
        <Group>{options.map(renderOption)}</Group>
      </Sheet>
    );
  }

  const wanted = foldText(search.trim());
  const matches = options
    .filter(({ label, detail = '' }) => foldText(`${label} ${detail}`).includes(wanted))
    .sort((a, b) => Number(b.value === value) - Number(a.value === value));
  return (
    <Sheet title={title} onClose={onClose} scroll={false}>
      <TextField
        hideLabel
        label={t('common.search')}
        placeholder={t('common.search')}
        icon="search"
        autoCorrect={false}
        value={search}
        onChange={setSearch}
      />
      <Card flush style={styles.list}>
        <FlatList
          data={matches}
          keyExtractor={(option) => String(option.value)}
          renderItem={({ item }) => renderOption(item)}
          keyboardShouldPersistTaps="handled"
          ItemSeparatorComponent={Divider}
          ListEmptyComponent={
            <Label tone="muted" align="center" style={styles.none}>
              {t('common.noMatches')}
            </Label>
          }
        />
      </Card>
    </Sheet>
  );
}

const styles = StyleSheet.create({ list: { flexShrink: 1 }, none: { padding: space.lg } });
