import {NameSheet} from './NameSheet';
import {useSaveFilter} from './savedFilters';
import {useFilters} from './useFilters';
import {categoriesLabel, radiusLabel} from './words';

export function SaveFilterSheet({onDone}: {onDone(): void}) {
  const filters = useFilters();
  const save = useSaveFilter();
  const suggestion = `${categoriesLabel(filters.categories)} within ${radiusLabel(filters.radius_km)}`;
  return (
    <NameSheet
      title="Save filter"
      filter={{...filters, name: suggestion}}
      busy={save.isPending}
      onSave={(name, close) =>
        save.mutate({...filters, name}, {onSuccess: close})
      }
      onDone={onDone}
    />
  );
}
