import type {ComponentProps} from 'react';
import {View} from 'react-native';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {Button, Card, Icon, Inline, Text, type EmptyState} from '../../ui';

/** An `EmptyState` as a card at the foot of a map. */
export function MapNote({
  icon,
  title,
  message,
  action,
}: Omit<ComponentProps<typeof EmptyState>, 'tone'>) {
  const styles = useStyles();
  return (
    <Card floating style={styles.card}>
      <Inline gap={SPACE.md}>
        <View style={styles.disc}>
          <Icon name={icon} size={26} color="action" />
        </View>
        <View style={styles.words}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" color="muted">
            {message}
          </Text>
        </View>
      </Inline>
      {action && <Button {...action} kind="tinted" small />}
    </Card>
  );
}

const useStyles = makeStyles(colors => ({
  card: {
    gap: SPACE.md,
    marginHorizontal: SPACE.lg,
    marginVertical: SPACE.md,
  },
  disc: {
    padding: 13,
    borderRadius: RADIUS.pill,
    backgroundColor: colors.actionTint,
  },
  words: {flex: 1, gap: 2},
}));
