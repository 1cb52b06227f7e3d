import {StyleSheet} from 'react-native';
import {SPACE} from '../styles';
import {Text} from './Text';

interface Props {
  heading: string;
  detail: string;
}

/** Heads a run of cards in a list. */
export function SectionHeading({heading, detail}: Props) {
  return (
    <Text role="heading" variant="heading" style={styles.heading}>
      {`${heading}  `}
      <Text variant="label" color="muted" style={styles.detail}>
        {detail}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  heading: {paddingTop: SPACE.xs, fontWeight: '700'},
  detail: {fontWeight: '400'},
});
