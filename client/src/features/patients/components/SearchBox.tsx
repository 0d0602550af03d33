import { useTranslation } from 'react-i18next';

import { SearchInput, type InputProps } from '@/components/ui';

import type { PatientSearch } from '../services/patients';

type SearchMode = PatientSearch['mode'];

const INPUT_PROPS: Record<SearchMode, Pick<InputProps, 'keyboardType' | 'autoCapitalize'>> = {
  mobile: { keyboardType: 'phone-pad' },
  patient_id: { autoCapitalize: 'characters' },
  abha: { keyboardType: 'number-pad' },
  name: { autoCapitalize: 'words' },
};

// Shorter text is searched only with the keyboard's Search key.
const AUTO_SEARCH_LENGTH: Record<SearchMode, number> = {
  mobile: 10,
  patient_id: 1,
  abha: 14,
  name: 3,
};

interface SearchBoxProps {
  mode: SearchMode;
  /** Receives an empty query while the text is incomplete. */
  onSearch: (query: string) => void;
}

export function SearchBox({ mode, onSearch }: SearchBoxProps) {
  const { t } = useTranslation();
  const label = t(`patients.find.modes.${mode}.label`);

  function searchCompleteText(text: string) {
    const characters = text.replace(/[\s-]/g, '');
    const { length } = mode === 'mobile' ? characters.replace(/^(\+91|0)/, '') : characters;
    onSearch(length >= AUTO_SEARCH_LENGTH[mode] ? text.trim() : '');
  }

  return (
    <SearchInput
      autoFocus
      label={label}
      placeholder={label}
      onSearch={searchCompleteText}
      onSubmitEditing={({ nativeEvent }) => onSearch(nativeEvent.text.trim())}
      {...INPUT_PROPS[mode]}
    />
  );
}
