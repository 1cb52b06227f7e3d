import {useNavigation} from '@react-navigation/native';
import {StyleSheet} from 'react-native';
import {SHADOW, SPACE} from '../../styles';
import {IconButton} from '../../ui';

export function PostButton({inCorner}: {inCorner?: boolean}) {
  const navigation = useNavigation();
  return (
    <IconButton
      icon="add"
      label="Post an item"
      kind="solid"
      size={58}
      style={[styles.floating, inCorner && styles.corner]}
      onPress={() => navigation.navigate('PostItem')}
    />
  );
}

const styles = StyleSheet.create({
  floating: {boxShadow: SHADOW.floating},
  corner: {position: 'absolute', right: SPACE.lg, bottom: SPACE.lg},
});
