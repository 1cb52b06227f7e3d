import {capitalize, sortBy} from 'es-toolkit';
import {View} from 'react-native';
import type {StoreProduct} from '../../../services/ports/billing';
import {makeStyles, RADIUS, SPACE} from '../../../styles';
import {Badge, Columns, Icon, Inline, Text, Touchable} from '../../../ui';
import {PERIOD_NOUNS, yearlySaving} from './plans';

interface Props {
  products: StoreProduct[];
  value: StoreProduct;
  onChange(product: StoreProduct): void;
}

export function PlanPicker({products, value, onChange}: Props) {
  const styles = useStyles();
  const saving = yearlySaving(products);
  return (
    <Columns role="radiogroup" aria-label="Plan" style={styles.plans}>
      {sortBy(products, ['period']).map(product => {
        const {id, period, displayPrice} = product;
        const chosen = id === value.id;
        return (
          <Touchable
            key={id}
            role="radio"
            aria-checked={chosen}
            style={[styles.plan, chosen && styles.chosen]}
            onPress={() => onChange(product)}>
            <Inline spread>
              <Text variant="label" color={chosen ? 'action' : 'text'}>
                {capitalize(period)}
              </Text>
              <Icon
                name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
                color={chosen ? 'action' : 'muted'}
              />
            </Inline>
            <Text variant="title">
              {displayPrice}
              <Text
                variant="detail"
                color="muted"
                style={styles.period}>{` a ${PERIOD_NOUNS[period]}`}</Text>
            </Text>
            {period === 'yearly' && saving > 0 && (
              <View style={styles.saving}>
                <Badge label={`Save ${saving}%`} tone="green" solid />
              </View>
            )}
          </Touchable>
        );
      })}
    </Columns>
  );
}

export function PlansSkeleton() {
  const styles = useStyles();
  return (
    <Columns
      accessible
      role="progressbar"
      aria-label="Loading prices"
      style={styles.plans}>
      <View style={[styles.plan, styles.blank]} />
      <View style={[styles.plan, styles.blank]} />
    </Columns>
  );
}

const useStyles = makeStyles(colors => ({
  plans: {marginTop: SPACE.sm},
  plan: {
    flex: 1,
    gap: 2,
    minHeight: 80,
    padding: SPACE.md,
    borderRadius: RADIUS.card,
    borderWidth: 2,
    borderColor: colors.divider,
  },
  chosen: {borderColor: colors.action, backgroundColor: colors.actionTint},
  blank: {backgroundColor: colors.divider},
  period: {fontWeight: '400'},
  saving: {position: 'absolute', top: -13, right: 38},
}));
