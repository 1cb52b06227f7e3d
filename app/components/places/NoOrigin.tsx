import {useNavigation} from '@react-navigation/native';
import {useState} from 'react';
import {ScrollView, StyleSheet, View} from 'react-native';
import {SPACE} from '../../styles';
import {Button, EmptyState} from '../../ui';
import {WHY_NO_FIX} from './deviceLocation';
import {SuburbSheet} from './SuburbSheet';
import {useLocationRemedy} from './useLocationRemedy';
import {useOrigin} from './useOrigin';

/** Takes the place of a map or a list while nothing says where "nearby" is. */
export function NoOrigin() {
  const navigation = useNavigation();
  const {status} = useOrigin();
  const remedy = useLocationRemedy();
  const [searching, setSearching] = useState(false);
  if (status === 'locating' || status === 'found') {
    return (
      <EmptyState
        icon="locate"
        tone="blue"
        title="Finding you…"
        message="Kerbfind uses your location to show what’s close by."
      />
    );
  }

  return (
    <ScrollView
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.content}>
      <View>
        <EmptyState
          icon="navigate-outline"
          tone="blue"
          title="Where shall we look?"
          message={`${WHY_NO_FIX[status]} Choose a suburb to see what’s near it.`}
          action={{
            label: 'Search for a suburb',
            onPress: () => setSearching(true),
          }}
        />
      </View>
      <View style={styles.otherWays}>
        <Button {...remedy} kind="plain" small />
        <Button
          label="Set a home location"
          kind="plain"
          small
          onPress={() => navigation.navigate('HomeLocation')}
        />
      </View>
      <SuburbSheet visible={searching} onClose={() => setSearching(false)} />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {flexGrow: 1, justifyContent: 'center'},
  otherWays: {alignItems: 'center', marginTop: -SPACE.xl},
});
