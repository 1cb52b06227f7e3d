import type {ReactNode} from 'react';
import {StyleSheet} from 'react-native';
import {TARGET} from '../styles';
import {HeaderBar} from './HeaderBar';
import {Inline} from './Inline';
import {Text} from './Text';

interface Props {
  title: string;
  trailing?: ReactNode;
  /** A subtitle or controls beneath the title. */
  children?: ReactNode;
}

export function TabHeader({title, trailing, children}: Props) {
  return (
    <HeaderBar>
      <Inline style={styles.line}>
        <Text
          role="heading"
          variant="display"

          style={styles.title}>
          {title}
        </Text>
        {trailing}
      </Inline>
      {children}
    </HeaderBar>
  );
}

const styles = StyleSheet.create({line: {minHeight: TARGET}, title: {flex: 1}});
