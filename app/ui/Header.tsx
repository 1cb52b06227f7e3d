import {useNavigation} from '@react-navigation/native';
import type {ReactNode} from 'react';
import {StyleSheet, View} from 'react-native';
import {SPACE, TARGET} from '../styles';
import {HeaderBar} from './HeaderBar';
import {IconButton} from './IconButton';
import {Inline} from './Inline';
import {Text} from './Text';

interface Props {
  title: string;
  subtitle?: string;
  /** A cross in place of the back arrow, for a screen that rose from the bottom. */
  closes?: boolean;
  trailing?: ReactNode;
  /** Controls beneath the title. */
  children?: ReactNode;
}

/** The header of a screen on the stack. */
export function Header({title, subtitle, closes, trailing, children}: Props) {
  const navigation = useNavigation();
  return (
    <HeaderBar>
      <Inline>
        <View style={styles.side}>
          <IconButton
            icon={closes ? 'close' : 'chevron-back'}
            label={closes ? 'Close' : 'Back'}
            style={styles.leave}
            onPress={() => navigation.goBack()}
          />
        </View>
        <View style={styles.titles}>
          <Text role="heading" variant="heading" numberOfLines={2} centred>
            {title}
          </Text>
          {subtitle ? (
            <Text variant="detail" color="muted" numberOfLines={1} centred>
              {subtitle}
            </Text>
          ) : null}
        </View>
        <View style={[styles.side, styles.trailing]}>{trailing}</View>
      </Inline>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({
  side: {flex: 1, minWidth: TARGET},
  titles: {flexShrink: 1},
  trailing: {alignItems: 'flex-end'},
  leave: {marginLeft: -SPACE.md},
});
