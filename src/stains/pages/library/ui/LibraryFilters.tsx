import { memo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActionButton } from '@/components/common/ActionButton';
import { Chip } from '@/components/common/Chip';
import { FilterBar } from '@/components/common/FilterBar';
import { MaterialSheet } from '@/stains/components/MaterialSheet';
import { CAUSE_CODES } from '@/stains/interfaces/codes.interface';
import type { MaterialChoice } from '@/stains/interfaces/triage.interface';
import type { LibraryFilter } from '@/stains/rules/library-filter.rule';

interface LibraryFiltersProps {
  filter: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

function LibraryFiltersComponent({ filter, onChange }: LibraryFiltersProps) {
  const { t } = useTranslation();
  const [isSheetOpen, setIsSheetOpen] = useState(false);

  function selectMaterial(material: MaterialChoice | null) {
    setIsSheetOpen(false);
    onChange({ ...filter, material });
  }

  return (
    <>
      <FilterBar
        label={t('library.causeFilter')}
        options={CAUSE_CODES}
        getOptionLabel={cause => (cause === null ? t('common.all') : t(`causes.${cause}`))}
        value={filter.cause}
        onChange={cause => onChange({ ...filter, cause })}
        leading={
          <Chip
            role="button"
            icon="options-outline"
            label={
              filter.material === null ? t('library.anyFabric') : t(`materials.${filter.material}`)
            }
            selected={filter.material !== null}
            onPress={() => setIsSheetOpen(true)}
          />
        }
      />
      <MaterialSheet
        visible={isSheetOpen}
        value={filter.material}
        onChange={selectMaterial}
        onClose={() => setIsSheetOpen(false)}
        footer={
          <ActionButton
            variant="outline"
            label={t('library.anyFabric')}
            onPress={() => selectMaterial(null)}
          />
        }
      />
    </>
  );
}

export const LibraryFilters = memo(LibraryFiltersComponent);
