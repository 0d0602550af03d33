import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input, type InputProps } from './Input';

const DEBOUNCE_DELAY_MS = 200;

interface SearchInputProps extends Omit<InputProps, 'value' | 'onChangeText'> {
  placeholder: string;
  /** Debounced, so that a keystroke does not re-render the filtered list. */
  onSearch: (query: string) => void;
}

export function SearchInput({ label, onSearch, ...inputProps }: SearchInputProps) {
  const { t } = useTranslation();
  const [text, setText] = useState('');
  const notifySearch = useEffectEvent(onSearch);

  useEffect(() => {
    const timer = setTimeout(() => notifySearch(text), DEBOUNCE_DELAY_MS);
    return () => clearTimeout(timer);
  }, [text]);

  const clearButton = (
    <View style={styles.clearButton}>
      <IconButton
        isPlain
        icon={X}
        label={t('common.clearField', { label })}
        onPress={() => setText('')}
      />
    </View>
  );
  return (
    <Input
      label={label}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={text ? clearButton : <Icon icon={Search} color="textSecondary" />}
      {...inputProps}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
