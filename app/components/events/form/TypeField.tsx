import {useController} from 'react-hook-form';
import {View} from 'react-native';
import {EVENT_TYPE_LABELS, eventTypeSchema} from '../../../../contract/events';
import {makeStyles, RADIUS, SPACE} from '../../../styles';
import {FieldError, Icon, Text, Touchable, useLargeText} from '../../../ui';
import {FieldAnchor} from '../../posts/form/FieldAnchor';
import {EVENT_LOOKS} from '../labels';
import type {EventFormValues} from './eventValues';

export function TypeField() {
  const styles = useStyles();
  const large = useLargeText();
  const {field, fieldState} = useController<EventFormValues, 'type'>({
    name: 'type',
  });
  return (
    <FieldAnchor ref={field.ref}>
      <Text variant="label">What’s on?</Text>
      <View role="radiogroup" aria-label="What’s on?" style={styles.grid}>
        {eventTypeSchema.options.map(type => {
          const chosen = type === field.value;
          const {icon, tone} = EVENT_LOOKS[type];
          return (
            <Touchable
              key={type}
              role="radio"
              aria-checked={chosen}
              style={[
                styles.tile,
                large && styles.wide,
                chosen && styles.chosen,
              ]}
              onPress={() => field.onChange(type)}>
              <Icon
                name={chosen ? 'checkmark-circle' : icon}
                color={chosen ? 'action' : tone}
              />
              <Text strong color={chosen ? 'action' : 'text'}>
                {EVENT_TYPE_LABELS[type]}
              </Text>
            </Touchable>
          );
        })}
      </View>
      <FieldError message={fieldState.error?.message} />
    </FieldAnchor>
  );
}

const useStyles = makeStyles(colors => ({
  grid: {flexDirection: 'row', flexWrap: 'wrap', gap: SPACE.sm},
  tile: {
    flexBasis: '45%',
    flexGrow: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.sm,
    padding: SPACE.md,
    borderRadius: RADIUS.field,
    borderWidth: 1,
    borderColor: colors.border,
  },
  wide: {flexBasis: '100%'},
  chosen: {borderColor: colors.action, backgroundColor: colors.actionTint},
}));
