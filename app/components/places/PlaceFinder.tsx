import {Keyboard, StyleSheet, View} from 'react-native';
import type {Suggestion} from '../../../contract/places';
import {makeStyles, SPACE} from '../../styles';
import {ListRow, Pinned, SearchField} from '../../ui';
import type {PinTone} from './CentrePin';
import {PickerMap} from './PickerMap';
import {SuggestionList} from './SuggestionList';
import {useOrigin} from './useOrigin';
import type {PickerPin} from './usePin';

const REACH_M = {address: undefined, street: 250, suburb: 800};

interface Props {
  pin: PickerPin;
  tone: PinTone;
  search: string;
  onSearch(text: string): void;
}

/** Address search over a map. Suggestions cover the map while there is text. */
export function PlaceFinder({pin, tone, search, onSearch}: Props) {
  const styles = useStyles();
  const near = useOrigin().point ?? pin.point;
  const searching = Boolean(search.trim());

  function returnToMap(typedAddress?: string) {
    pin.typeAddress(typedAddress);
    Keyboard.dismiss();
    onSearch('');
  }

  function pick(place: Suggestion) {
    // A number that the data lacks would be lost on dragging the pin to its house.
    const hasOwnNumber = !place.address.startsWith(place.name);
    pin.jumpTo(place, REACH_M[place.kind]);
    returnToMap(hasOwnNumber ? place.address : undefined);
  }

  return (
    <>
      <SearchField
        label="Search for an address"
        textContentType="fullStreetAddress"
        value={search}
        style={styles.search}
        onChangeText={onSearch}
      />
      <View style={styles.fill}>
        <View aria-hidden={searching} style={styles.fill}>
          <Pinned>
            <PickerMap pin={pin} tone={tone} />
          </Pinned>
        </View>
        {searching && (
          <View style={[StyleSheet.absoluteFill, styles.suggestions]}>
            <SuggestionList
              text={search}
              near={near}
              onPick={pick}
              lastRow={
                <ListRow
                  icon="create-outline"
                  label="Use what I typed"
                  hint="Then place the pin yourself"
                  onPress={() => returnToMap(search.trim())}
                />
              }
            />
          </View>
        )}
      </View>
    </>
  );
}

const useStyles = makeStyles(colors => ({
  fill: {flex: 1},
  search: {marginHorizontal: SPACE.lg, marginBottom: SPACE.md},
  suggestions: {backgroundColor: colors.surface},
}));
