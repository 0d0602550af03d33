import { AppText } from './AppText';
import { Column } from './Flex';

/** The title and subtitle that fill the free space of a row. */
export function RowText({ title, subtitle }: { title: string; subtitle?: string }) {
  return (
    <Column grow>
      <AppText variant="rowTitle">{title}</AppText>
      {!!subtitle && (
        <AppText variant="caption" color="textSecondary">
          {subtitle}
        </AppText>
      )}
    </Column>
  );
}
