import { fold, searchTerms } from '@stockbed/domain';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, StyleSheet, View } from 'react-native';
import { spacing } from '../../../constants';
import { SearchBox } from '../controls/SearchBox';
import { EmptyState } from '../feedback/EmptyState';
import { RadioRow } from '../forms/ChoiceRow';
import { Divider } from '../layout/Card';
import { Sheet } from './Sheet';

/** More choices than this get a search box. */
const SHORT_LIST = 10;

export interface SelectOption<Value> {
  value: Value;
  label: string;
  detail?: string;
  /** Further words that a search finds it by. */
  keywords?: string;
}

interface SelectSheetProps<Value> {
  visible: boolean;
  title: string;
  options: readonly SelectOption<Value>[];
  value: Value | null;
  onChange(value: Value): void;
  onClose(): void;
}

export function SelectSheet<Value>({ visible, ...rest }: SelectSheetProps<Value>) {
  return visible ? <OpenSelectSheet {...rest} /> : null;
}

function OpenSelectSheet<Value>({
  title,
  options,
  value,
  onChange,
  onClose,
}: Omit<SelectSheetProps<Value>, 'visible'>) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchable = options.length > SHORT_LIST;
  const terms = searchTerms(query);
  const isChosen = (option: SelectOption<Value>) => option.value === value;
  // In a long list the present choice would be out of sight.
  const ordered = searchable
    ? [...options.filter(isChosen), ...options.filter((option) => !isChosen(option))]
    : options;
  const matches = ordered.filter(({ label, detail = '', keywords = '' }) => {
    const text = fold(`${label} ${detail} ${keywords}`);
    return terms.every((term) => text.includes(term));
  });

  return (
    <Sheet title={title} onClose={onClose} scroll={false} tall={searchable}>
      {searchable && (
        <View style={styles.search}>
          <SearchBox label={t('common.search')} value={query} onChangeText={setQuery} />
        </View>
      )}
      <FlatList
        role="radiogroup"
        aria-label={title}
        data={matches}
        initialNumToRender={20}
        keyboardShouldPersistTaps="handled"
        ItemSeparatorComponent={Divider}
        ListEmptyComponent={<EmptyState icon="search-outline" title={t('common.noMatches')} />}
        renderItem={({ item }) => (
          <RadioRow
            title={item.label}
            subtitle={item.detail}
            checked={isChosen(item)}
            onPress={() => {
              onClose();
              onChange(item.value);
            }}
          />
        )}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: spacing.md, paddingBottom: spacing.sm },
});
