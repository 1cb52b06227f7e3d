import {StyleSheet, View} from 'react-native';
import {useOnline} from '../../../services/useOnline';
import {SPACE} from '../../../styles';
import {Button, confirm, FieldError, Inline, Text} from '../../../ui';
import {Bubble} from './Bubble';
import type {Outbox, Unsent} from './useOutbox';

export function UnsentRow({unsent, outbox}: {unsent: Unsent; outbox: Outbox}) {
  const online = useOnline();

  function askToDelete() {
    confirm({
      title: 'Delete this message?',
      message: 'It hasn’t been sent.',
      confirmLabel: 'Delete',
      destructive: true,
      onConfirm: () => outbox.discard(unsent.key),
    });
  }

  return (
    <View style={styles.row}>
      <Bubble body={unsent.body} mine />
      {unsent.failed ? (
        <Inline wrap gap={SPACE.lg} style={styles.failure}>
          <FieldError message="Not sent" />
          <Button
            label="Delete"
            kind="plain"
            tone="neutral"
            small
            onPress={askToDelete}
          />
          <Button
            label="Retry"
            kind="plain"
            small
            disabled={!online}
            onPress={() => outbox.retry(unsent)}
          />
        </Inline>
      ) : (
        <Text variant="tag" color="muted" style={styles.progress}>
          Sending…
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {alignItems: 'flex-end', gap: SPACE.xs, paddingVertical: 3},
  failure: {marginVertical: -SPACE.xs},
  progress: {fontWeight: '400'},
});
