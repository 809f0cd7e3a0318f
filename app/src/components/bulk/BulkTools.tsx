import { useTranslation } from 'react-i18next';
import { showMenu } from '../../stores/overlays';
import { Button, ButtonRow } from '../ui';

const MENU = [
  { value: 'submit', icon: 'paper-plane-outline' },
  { value: 'takeDown', icon: 'eye-off-outline' },
  { value: 'relist', icon: 'refresh-outline' },
  { value: 'locationId', icon: 'location-outline' },
  { value: 'labels', icon: 'qr-code-outline' },
  { value: 'category', icon: 'leaf-outline' },
  { value: 'heightCm', icon: 'resize-outline' },
  { value: 'bed', icon: 'grid-outline' },
  { value: 'lowStockThreshold', icon: 'trending-down-outline' },
  { value: 'delete', icon: 'trash-outline', destructive: true },
] as const;

export type BulkTool = (typeof MENU)[number]['value'] | 'unitPrice';

/** What can be done to the selected listings. Repricing is the usual job, so it is one tap away. */
export function BulkTools({ count, onChoose }: { count: number; onChoose(tool: BulkTool): void }) {
  const { t } = useTranslation();

  async function openMenu() {
    const tool = await showMenu({
      title: t('field.bulk.selected', { count }),
      items: MENU.map((item) => ({ ...item, label: t(`field.bulk.tool.${item.value}`) })),
    });
    if (tool) onChoose(tool);
  }

  return (
    <ButtonRow>
      <Button
        variant="secondary"
        label={t('field.bulk.tool.unitPrice')}
        disabled={count === 0}
        onPress={() => onChoose('unitPrice')}
      />
      <Button label={t('field.bulk.actions')} disabled={count === 0} onPress={openMenu} />
    </ButtonRow>
  );
}
