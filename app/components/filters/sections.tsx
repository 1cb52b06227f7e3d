import {xor} from 'es-toolkit';
import {StyleSheet} from 'react-native';
import {conditionSchema} from '../../../contract/items';
import {RADIUS_KM} from '../../../contract/limits';
import {RECENCY_HOURS} from '../../../contract/nearby';
import {useIsPro} from '../../auth/me';
import {useOpenPaywall} from '../../navigation/shortcuts';
import {Inline, ProBadge, Text, Touchable, useLargeText} from '../../ui';
import {CONDITION_LABELS} from '../items/labels';
import {Choice, ChoiceGroup} from './ChoiceGroup';
import {CategoryChoices, RadiusChoices} from './choices';
import {radiusLabel, RECENCY_LABELS} from './labels';
import {useFilters, useSetFilters} from './useFilters';

/** Names the part of a section that needs Pro. */
function ProPart({label}: {label: string}) {
  return (
    <Inline gap={6} style={styles.part}>
      <Text variant="detail" color="muted">
        {label}
      </Text>
      <ProBadge />
    </Inline>
  );
}

export function DistanceSection({title}: {title: string}) {
  const setFilters = useSetFilters();
  const proPart = <ProPart label={`Under ${radiusLabel(RADIUS_KM.freeMin)}`} />;
  return (
    <ChoiceGroup title={title} single trailing={!useIsPro() && proPart}>
      <RadiusChoices
        value={useFilters().radius_km}
        onChange={radius_km => setFilters({radius_km})}
      />
    </ChoiceGroup>
  );
}

export function CategorySection({
  title,
  onChosen,
}: {
  title: string;
  /** For a user who can choose only one. */
  onChosen?(): void;
}) {
  const locked = !useIsPro();
  const setFilters = useSetFilters();
  const large = useLargeText();
  const proPart = (
    <Touchable
      style={[styles.part, !large && styles.target]}
      onPress={useOpenPaywall()}>
      <ProPart label="Several at once" />
    </Touchable>
  );
  return (
    <ChoiceGroup title={title} single={locked} trailing={locked && proPart}>
      <CategoryChoices
        value={useFilters().categories}
        onChange={categories => {
          setFilters({categories});
          if (locked) {
            onChosen?.();
          }
        }}
      />
    </ChoiceGroup>
  );
}

export function ConditionSection() {
  const locked = !useIsPro();
  const {conditions} = useFilters();
  const setFilters = useSetFilters();
  return (
    <ChoiceGroup title="Condition" trailing={locked && <ProBadge />}>
      {conditionSchema.options.map(condition => (
        <Choice
          key={condition}
          role="checkbox"
          label={CONDITION_LABELS[condition]}
          selected={conditions.includes(condition)}
          locked={locked}
          onPress={() => setFilters({conditions: xor(conditions, [condition])})}
        />
      ))}
    </ChoiceGroup>
  );
}

export function RecencySection() {
  const locked = !useIsPro();
  const {recency_hours: chosen} = useFilters();
  const setFilters = useSetFilters();
  return (
    <ChoiceGroup
      title="Recency"
      single={!locked}
      trailing={locked && <ProBadge />}>
      {(locked ? RECENCY_HOURS : [null, ...RECENCY_HOURS]).map(hours => (
        <Choice
          key={hours}
          label={hours ? RECENCY_LABELS[hours] : 'Any'}
          selected={hours === chosen}
          locked={locked}
          onPress={() => setFilters({recency_hours: hours})}
        />
      ))}
    </ChoiceGroup>
  );
}

const styles = StyleSheet.create({
  part: {flexShrink: 1},
  // A full-height target that leaves its heading as slim as the others.
  target: {
    justifyContent: 'flex-end',
    marginTop: -18,
    marginBottom: -4,
    paddingBottom: 4,
  },
});
