import {View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {TEXT_LIMITS} from '../../../contract/limits';
import {makeStyles, SPACE} from '../../styles';
import {
  Inline,
  MapListSwitch,
  Pinned,
  SearchField,
  StatusBarHaze,
  type MapOrList,
} from '../../ui';
import {FilterBar} from '../filters/FilterBar';
import {LocationBanner} from '../places/LocationBanner';

interface Props {
  view: MapOrList;
  floating: boolean;
  keywords: string;
  resultCount?: number;
  onViewChange(view: MapOrList): void;
  onKeywordsChange(keywords: string): void;
}

/** Floats over the map, or is a white band above the results. */
export function NearbyHeader({view, floating, keywords, ...props}: Props) {
  const styles = useStyles();
  const paddingTop = useSafeAreaInsets().top + SPACE.sm;
  return (
    <View style={[styles.header, !floating && styles.band, {paddingTop}]}>
      {floating && <StatusBarHaze />}
      <Pinned>
        <Inline style={styles.searchRow}>
          <SearchField
            label="Search free things"
            value={keywords}
            maxLength={TEXT_LIMITS.keywords.max}
            floating={floating}
            style={styles.field}
            onChangeText={props.onKeywordsChange}
          />
          <MapListSwitch
            value={view}
            floating={floating}
            onChange={props.onViewChange}
          />
        </Inline>
        <FilterBar floating={floating} resultCount={props.resultCount} />
        <LocationBanner style={styles.banner} />
      </Pinned>
    </View>
  );
}

const useStyles = makeStyles(colors => ({
  header: {zIndex: 1, gap: SPACE.xs, pointerEvents: 'box-none'},
  band: {
    paddingBottom: SPACE.xs,
    borderBottomWidth: 1,
    borderBottomColor: colors.divider,
    backgroundColor: colors.surface,
  },
  searchRow: {paddingHorizontal: SPACE.lg},
  field: {flex: 1},
  banner: {marginHorizontal: SPACE.lg, marginBottom: SPACE.sm},
}));
