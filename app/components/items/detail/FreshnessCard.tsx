import {StyleSheet, View} from 'react-native';
import type {ItemDetail} from '../../../../contract/items';
import {useOnline} from '../../../services/useOnline';
import {SPACE} from '../../../styles';
import {Button, Card, Columns, showToast} from '../../../ui';
import {Freshness} from '../Freshness';
import {useItemAction} from '../mutations';

export function FreshnessCard({item, now}: {item: ItemDetail; now: Date}) {
  const stillThere = useItemAction('still-there', () =>
    showToast('Thanks for letting neighbours know'),
  );
  const gone = useItemAction('gone', () =>
    showToast('Thanks for saving someone a trip'),
  );
  const disabled = !useOnline() || stillThere.isPending || gone.isPending;
  const button = {small: true, disabled, style: styles.button};
  const anyWord = item.gone_reports > 0 || item.still_there_at !== null;

  // The owner only ever needs to answer what others have said.
  if (item.mine && !anyWord) {
    return null;
  }
  return (
    <Card style={styles.card}>
      {anyWord && (
        <View style={styles.word}>
          <Freshness item={item} now={now} />
        </View>
      )}
      <Columns>
        <Button
          {...button}
          label="Still there"
          icon="checkmark-circle"
          kind="tinted"
          tone="green"
          busy={stillThere.isPending}
          onPress={() => stillThere.mutate(item.id)}
        />
        {!item.mine && (
          <Button
            {...button}
            label={item.reported_gone ? 'You said gone' : 'Gone'}
            icon={item.reported_gone ? 'close-circle' : 'close-circle-outline'}
            kind={item.reported_gone ? 'tinted' : 'outline'}
            tone="amber"
            busy={gone.isPending}
            onPress={() => gone.mutate(item.id)}
          />
        )}
      </Columns>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {gap: SPACE.sm, padding: 10},
  word: {alignItems: 'center'},
  button: {flex: 1, paddingHorizontal: SPACE.sm},
});
