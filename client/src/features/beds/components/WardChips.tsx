import { useTranslation } from 'react-i18next';

import { Chip, ChipBar } from '@/components/ui';

interface WardChipsProps {
  wardNamesById: Map<string, string>;
  /** Undefined selects all wards. */
  wardId: string | undefined;
  onChange: (wardId: string | undefined) => void;
}

export function WardChips({ wardNamesById, wardId, onChange }: WardChipsProps) {
  const { t } = useTranslation();
  return (
    <ChipBar>
      <Chip
        role="radio"
        label={t('beds.allWards')}
        isSelected={wardId === undefined}
        onPress={() => onChange(undefined)}
      />
      {Array.from(wardNamesById, ([id, name]) => (
        <Chip
          key={id}
          role="radio"
          label={name}
          isSelected={id === wardId}
          onPress={() => onChange(id)}
        />
      ))}
    </ChipBar>
  );
}
