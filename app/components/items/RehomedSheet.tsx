import {useState} from 'react';
import {View} from 'react-native';
import type {Item} from '../../../contract/items';
import {ESTIMATED_KG} from '../../../contract/reuse';
import {createCell, useCell} from '../../services/cell';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {
  Button,
  CATEGORIES,
  Picture,
  RingedThumbnail,
  Sheet,
  Text,
} from '../../ui';

/** The item that was just marked taken, on whichever screen. */
export const justRehomed = createCell<Item | null>(null);

function Thanks({item}: {item: Item}) {
  const styles = useStyles();
  const [visible, setVisible] = useState(true);
  const close = () => setVisible(false);
  return (
    <Sheet
      visible={visible}
      title="Rehomed. Thank you!"
      footer={<Button label="Done" onPress={close} />}
      onClose={close}
      onHidden={() => justRehomed.set(null)}>
      <View style={styles.panel}>
        <View style={styles.pictures}>
          <Picture name="globe" size={120} />
          <RingedThumbnail
            url={item.photos[0]?.thumb_url}
            icon={CATEGORIES[item.category].icon}
            size={52}

            style={styles.photo}
          />
        </View>
        <Text variant="title" color="green" centred>
          One less thing in landfill
        </Text>
        <Text color="green" centred>
          {`That’s about ${ESTIMATED_KG[item.category]} kg kept in use (estimate).`}
        </Text>
      </View>
    </Sheet>
  );
}

export function RehomedSheet() {
  const item = useCell(justRehomed);
  return item && <Thanks key={item.id} item={item} />;
}

const useStyles = makeStyles(colors => ({
  panel: {
    alignItems: 'center',
    gap: SPACE.xs,
    padding: SPACE.xl,
    borderRadius: RADIUS.card,
    backgroundColor: colors.greenTint,
  },
  pictures: {marginBottom: SPACE.md},
  photo: {
    position: 'absolute',
    right: -SPACE.lg,
    bottom: -SPACE.xs,
    padding: 3,
  },
}));
