import { FIELD_LIMITS } from '@stockbed/domain';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Input, type InputProps } from '../forms/Input';
import { IconButton } from './IconButton';

interface SearchBoxProps extends Pick<InputProps, 'autoFocus' | 'onSubmitEditing'> {
  /** Also the placeholder. */
  label: string;
  value: string;
  onChangeText(text: string): void;
  /** Stands at the end while the box is empty. */
  trailing?: ReactNode;
}

export function SearchBox({ trailing, ...input }: SearchBoxProps) {
  const { t } = useTranslation();
  const clear = (
    <IconButton
      icon="close-circle"
      variant="muted"
      label={t('common.clearSearch')}
      onPress={() => input.onChangeText('')}
    />
  );
  return (
    <Input
      {...input}
      variant="raised"
      role="searchbox"
      icon="search-outline"
      placeholder={input.label}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="search"
      maxLength={FIELD_LIMITS.q.max}
      trailing={input.value ? clear : trailing}
    />
  );
}
