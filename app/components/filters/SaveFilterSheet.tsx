import {suggestName} from './labels';
import {NameSheet} from './NameSheet';
import {useSaveFilter} from './savedFilters';
import {useFilters} from './useFilters';

export function SaveFilterSheet({onDone}: {onDone(): void}) {
  const filters = useFilters();
  const save = useSaveFilter();
  return (
    <NameSheet
      title="Save filter"
      filter={{...filters, name: suggestName(filters)}}
      busy={save.isPending}
      onSave={(name, close) =>
        save.mutate({...filters, name}, {onSuccess: close})
      }
      onDone={onDone}
    />
  );
}
