import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { BulkTools, type BulkTool } from '../../components/bulk/BulkTools';
import { SelectionList, type Selection } from '../../components/bulk/SelectionList';
import { ValueSheet, type ValueTool } from '../../components/bulk/ValueSheet';
import { Screen, StackHeader } from '../../components/ui';
import type { ScreenProps } from '../../navigation/types';
import type { BulkEdit } from '../../services/field/bulkEdit';

export function SelectListingsScreen({ route, navigation }: ScreenProps<'SelectListings'>) {
  const { t } = useTranslation();
  const focused = useIsFocused();
  const [selected, setSelected] = useState<Selection>(new Set());
  const [asking, setAsking] = useState<ValueTool | null>(null);
  const count = selected.size;

  const preview = (tool: BulkTool, bulk: BulkEdit) =>
    navigation.navigate('BulkPreview', {
      title: t(`field.bulk.tool.${tool}`),
      listingIds: [...selected],
      bulk,
    });

  function choose(tool: BulkTool) {
    switch (tool) {
      case 'labels':
        return navigation.navigate('Labels', { listingIds: [...selected] });
      case 'delete':
        return preview(tool, { kind: 'delete' });
      case 'submit':
      case 'takeDown':
      case 'relist':
        return preview(tool, { kind: 'edit', edit: { action: tool } });
      default:
        return setAsking(tool);
    }
  }

  return (
    <Screen
      scroll={false}
      header={
        <StackHeader
          title={t('inventory.tools.SelectListings.label')}
          subtitle={t('field.bulk.selected', { count })}
        />
      }
      footer={<BulkTools count={count} onChoose={choose} />}
    >
      <SelectionList
        initialFilter={route.params.filter}
        selected={selected}
        onChange={setSelected}
      />
      {asking && (
        <ValueSheet
          tool={asking}
          visible={focused}
          title={t(`field.bulk.tool.${asking}`)}
          subtitle={t('field.bulk.previewFirst', { count })}
          onPreview={(bulk) => preview(asking, bulk)}
          onClose={() => setAsking(null)}
        />
      )}
    </Screen>
  );
}
