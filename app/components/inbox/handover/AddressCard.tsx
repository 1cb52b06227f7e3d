import {View} from 'react-native';
import type {Message} from '../../../../contract/messages';
import {nameOf} from '../../../../contract/posts';
import type {Thread} from '../../../../contract/threads';
import {makeStyles, RADIUS, SHADOW, SPACE} from '../../../styles';
import {Button, Icon, Inline, Text} from '../../../ui';
import {MiniMap} from '../../places/MiniMap';
import {useDirections} from '../../places/useDirections';
import {useWithdrawAddress} from './mutations';

export function AddressCard({
  message,
  thread,
}: {
  message: Message;
  thread: Thread;
}) {
  const {place, mine} = message;
  const styles = useStyles();
  const openDirections = useDirections();
  const withdraw = useWithdrawAddress(thread);
  const side = mine ? styles.own : styles.theirs;

  if (!place) {
    return (
      <Inline gap={6} style={[styles.withdrawn, side]}>
        <Icon name="eye-off-outline" size={16} color="muted" />
        <Text color="muted">Address withdrawn</Text>
      </Inline>
    );
  }
  return (
    <View style={[styles.card, side]}>
      <MiniMap point={place} tone="blue" style={styles.map} />
      <View style={styles.words}>
        <Inline gap={SPACE.xs}>
          <Icon name="lock-closed" size={12} color="blue" />
          <Text variant="tag" color="blue">
            {`Address shared with ${mine ? nameOf(thread.person) : 'you'} only`}
          </Text>
        </Inline>
        <Text strong selectable>
          {place.address}
        </Text>
      </View>
      {mine ? (
        <Button
          label="Withdraw address"
          kind="plain"
          small
          busy={withdraw.isPending}
          style={styles.action}
          onPress={withdraw.ask}
        />
      ) : (
        <Button
          label="Directions"
          icon="navigate-outline"
          kind="plain"
          tone="blue"
          small
          style={styles.action}
          onPress={() => openDirections(place)}
        />
      )}
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  own: {alignSelf: 'flex-end', borderBottomRightRadius: 6},
  theirs: {alignSelf: 'flex-start', borderBottomLeftRadius: 6},
  card: {
    width: '74%',
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
    boxShadow: SHADOW.card,
  },
  map: {
    height: 104,
    borderTopLeftRadius: RADIUS.card,
    borderTopRightRadius: RADIUS.card,
  },
  words: {gap: 2, paddingHorizontal: SPACE.md, paddingVertical: 10},
  action: {borderRadius: 0, borderTopWidth: 1, borderTopColor: colors.divider},
  withdrawn: {
    paddingHorizontal: SPACE.md,
    paddingVertical: SPACE.sm,
    borderRadius: RADIUS.sheet,
    borderWidth: 1,
    borderColor: colors.border,
  },
}));
