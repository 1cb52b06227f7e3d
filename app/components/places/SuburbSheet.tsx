import {useState} from 'react';
import {StyleSheet} from 'react-native';
import type {Place} from '../../../contract/places';
import {useMe} from '../../auth/me';
import {SPACE} from '../../styles';
import {ListRow, SearchField, Sheet} from '../../ui';
import {SuggestionList} from './SuggestionList';
import {useHome, useOrigin, useSearchedPlace} from './useOrigin';

interface Props {
  visible: boolean;
  onClose(): void;
}

/** Chooses where to look when the phone can't say. */
export function SuburbSheet({visible, onClose}: Props) {
  const {home_suburb} = useMe();
  const home = useHome();
  const {point, source, status} = useOrigin();
  const [, setSearched] = useSearchedPlace();
  const [text, setText] = useState('');
  const [choice, setChoice] = useState<{place?: Place}>();
  const canReturnHome = home && source === 'search' && status === 'denied';

  function choose(place?: Place) {
    setChoice({place});
    onClose();
  }

  // A new origin may replace the screen that holds this sheet, so it waits until now.
  function applyChoice() {
    if (choice) {
      setSearched(choice.place);
    }
    setChoice(undefined);
    setText('');
  }

  return (
    <Sheet
      tall
      visible={visible}
      title="Choose a suburb"
      onClose={onClose}
      onHidden={applyChoice}>
      <SearchField
        autoFocus
        label="Suburb, postcode or street"
        value={text}
        style={styles.inset}
        onChangeText={setText}
      />
      {text.trim() ? (
        <SuggestionList text={text} near={point} onPick={choose} />
      ) : (
        canReturnHome && (
          <ListRow
            icon="home-outline"
            label="Back to my home"
            hint={home_suburb}
            style={styles.inset}
            onPress={() => choose()}
          />
        )
      )}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  inset: {marginHorizontal: SPACE.lg, marginBottom: SPACE.sm},
});
