import type { ComponentProps } from 'react';
import { useTranslation } from 'react-i18next';
import { useSiteNames } from '../../hooks/locations/useSiteNames';
import type { CountScope } from '../../services/field/count';
import { StackHeader } from '../ui';

type CountHeaderProps = ComponentProps<typeof StackHeader> & { scope: CountScope };

export function CountHeader({ scope: { siteId, bed }, ...header }: CountHeaderProps) {
  const { t } = useTranslation();
  const site = useSiteNames()[siteId];
  const part = bed === null ? t('field.count.noBed') : bed && t('field.inBed', { bed });
  return <StackHeader {...header} subtitle={[part, site].filter(Boolean).join(' · ')} />;
}
