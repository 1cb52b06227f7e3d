import {useState} from 'react';
import {countOf} from '../../format/words';
import {DEFAULT_FILTERS} from '../../store/filters';
import {Button, OfflineNotice, Sheet} from '../../ui';
import {SavedFilterChips, SaveFilterRow} from './SavedFilterShortcuts';
import {SaveFilterSheet} from './SaveFilterSheet';
import {
  CategorySection,
  ConditionSection,
  DistanceSection,
  RecencySection,
} from './sections';
import {useSetFilters} from './useFilters';

export type SheetTopic = 'Filters' | 'Category' | 'Distance';

function ShowResults({count, onPress}: {count?: number; onPress(): void}) {
  const results = count === undefined ? 'items' : countOf(count, 'item');
  return (
    <>
      <OfflineNotice consequence="Results will update when you’re back." />
      <Button label={`Show ${results}`} onPress={onPress} />
    </>
  );
}

interface Props {
  topic: SheetTopic;
  resultCount?: number;
  visible: boolean;
  onClose(): void;
}

/** Each choice takes effect at once, so the map behind shows what it does. */
export function FiltersSheet({topic, resultCount, visible, onClose}: Props) {
  const setFilters = useSetFilters();
  const [saving, setSaving] = useState(false);
  const reset = (
    <Button
      label="Reset"
      kind="plain"
      small
      onPress={() => setFilters(DEFAULT_FILTERS)}
    />
  );

  return (
    <>
      <Sheet
        visible={visible}
        title={topic}
        trailing={topic === 'Filters' ? reset : undefined}
        footer={<ShowResults count={resultCount} onPress={onClose} />}
        onClose={onClose}>
        {topic === 'Distance' && <DistanceSection title="How far?" />}
        {topic === 'Category' && (
          <CategorySection title="What are you after?" onChosen={onClose} />
        )}
        {topic === 'Filters' && (
          <>
            <SavedFilterChips />
            <DistanceSection title="Distance" />
            <CategorySection title="Category" />
            <ConditionSection />
            <RecencySection />
            <SaveFilterRow onPress={() => setSaving(true)} />
          </>
        )}
      </Sheet>
      {saving && <SaveFilterSheet onDone={() => setSaving(false)} />}
    </>
  );
}
