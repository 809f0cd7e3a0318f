import { CATEGORIES, type ListingEdit } from '@stockbed/domain';
import { useTranslation } from 'react-i18next';
import { ScrollView } from 'react-native';
import { useSites } from '../../hooks/locations/useSites';
import { Card, EmptyState, Row, Sheet } from '../ui';
import { FieldSheet, type TypedTool } from './FieldSheet';
import { PriceSheet, type BulkSheetProps } from './PriceSheet';

export type ValueTool = 'unitPrice' | 'locationId' | 'category' | TypedTool;

/** Asks for the value that a bulk edit sets. */
export function ValueSheet({ tool, ...props }: BulkSheetProps & { tool: ValueTool }) {
  if (tool === 'unitPrice') return <PriceSheet {...props} />;
  if (tool === 'locationId' || tool === 'category') return <ChoiceSheet {...props} field={tool} />;
  return <FieldSheet {...props} field={tool} />;
}

function ChoiceSheet({
  field,
  onPreview,
  ...sheet
}: BulkSheetProps & { field: 'locationId' | 'category' }) {
  const { t } = useTranslation();
  const { data: sites } = useSites();
  const choices: { label: string; edit: ListingEdit }[] | undefined =
    field === 'category'
      ? CATEGORIES.map((category) => ({ label: t(`category.${category}`), edit: { category } }))
      : sites?.map(({ id, name }) => ({ label: name, edit: { locationId: id } }));

  return (
    <Sheet {...sheet} scroll={false}>
      <ScrollView>
        <Card flat>
          {choices?.map(({ label, edit }) => (
            <Row
              key={edit[field]}
              title={label}
              onPress={() => onPreview({ kind: 'edit', edit })}
            />
          ))}
        </Card>
        {choices?.length === 0 && (
          <EmptyState icon="location-outline" title={t('locations.empty')} />
        )}
      </ScrollView>
    </Sheet>
  );
}
