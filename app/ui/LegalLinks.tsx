import {StyleSheet, View} from 'react-native';
import {useServices} from '../services/useServices';
import {SPACE} from '../styles';
import {Inline} from './Inline';
import {Text} from './Text';
import {Touchable} from './Touchable';

function PageLink({label, path}: {label: string; path: string}) {
  const {links, serverUrl} = useServices();
  return (
    <Touchable
      role="link"
      style={styles.target}
      onPress={() => links.open(serverUrl + path)}>
      <Text variant="detail" color="action" strong style={styles.link}>
        {label}
      </Text>
    </Touchable>
  );
}

/** "Terms of Use and Privacy Policy", beneath the words that lead to them. */
export function LegalLinks({lead}: {lead?: string}) {
  return (
    <View style={styles.links}>
      {lead ? (
        <Text variant="detail" color="muted" centred style={styles.lead}>
          {lead}
        </Text>
      ) : null}
      <Inline wrap gap={SPACE.xs} style={styles.target}>
        <PageLink label="Terms of Use" path="/terms" />
        <Text variant="detail" color="muted">
          and
        </Text>
        <PageLink label="Privacy Policy" path="/privacy" />
      </Inline>
    </View>
  );
}

const styles = StyleSheet.create({
  links: {alignItems: 'center'},
  // The links' targets are taller than their text.
  lead: {marginTop: SPACE.sm, marginBottom: -SPACE.md},
  target: {justifyContent: 'center'},
  link: {textDecorationLine: 'underline'},
});
