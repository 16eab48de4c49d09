import { useTranslation } from 'react-i18next';
import { IconTile } from '@/components/common/IconTile';
import { ListRow } from '@/components/common/ListRow';

export function UnknownStainRow({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      leading={<IconTile icon="help-outline" />}
      title={t('triage.unknownStain')}
      onPress={onPress}
    />
  );
}
