import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { spacing } from '@/constants/tokens';

import { Icon } from './Icon';
import { IconButton } from './IconButton';
import { Input } from './Input';

const DEBOUNCE_DELAY_MS = 200;

interface SearchInputProps {
  label: string;
  placeholder: string;
  /** Debounced, so that a keystroke does not re-render the filtered list. */
  onSearch: (query: string) => void;
}

export function SearchInput({ label, placeholder, onSearch }: SearchInputProps) {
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
      placeholder={placeholder}
      value={text}
      onChangeText={setText}
      autoCapitalize="none"
      autoCorrect={false}
      returnKeyType="search"
      trailing={text ? clearButton : <Icon icon={Search} color="textSecondary" />}
    />
  );
}

const styles = StyleSheet.create({
  clearButton: { marginRight: -spacing.md },
});
