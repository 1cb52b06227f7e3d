import type {WantedRequest} from '../../../contract/requests';
import {countLoaded} from '../../format/words';
import {makeStyles, RADIUS, SPACE} from '../../styles';
import {CATEGORIES, Icon, Inline, RingedThumbnail, Text} from '../../ui';
import {useMatches} from './queries';

const MOST_PHOTOS = 3;
const OVERLAP = 10;

/** "2 matches nearby", or nothing when there are none. */
export function MatchesStrip({request}: {request: WantedRequest}) {
  const styles = useStyles();
  const {query, items} = useMatches(request);
  return items.length > 0 ? (
    <Inline style={styles.strip}>
      <Inline gap={0} style={styles.photos}>
        {items.slice(0, MOST_PHOTOS).map(item => (
          <RingedThumbnail
            key={item.id}

            size={30}
            url={item.photos[0]?.thumb_url}
            icon={CATEGORIES[item.category].icon}
            style={styles.photo}
          />
        ))}
      </Inline>
      <Text variant="label" color="green" style={styles.count}>
        {`${countLoaded(items, 'match', query)} nearby`}
      </Text>
      <Icon name="chevron-forward" size={17} color="green" />
    </Inline>
  ) : null;
}

const useStyles = makeStyles(colors => ({
  strip: {
    paddingHorizontal: SPACE.sm,
    paddingVertical: 7,
    borderRadius: RADIUS.field,
    backgroundColor: colors.greenTint,
  },
  photos: {paddingLeft: OVERLAP},
  photo: {marginLeft: -OVERLAP},
  count: {flex: 1},
}));
