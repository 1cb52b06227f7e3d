export {Avatar} from './Avatar';
export {Badge, ProBadge, type BadgeProps} from './Badge';
export {Button} from './Button';
export {Card} from './Card';
export {CATEGORIES} from './categories';
export {ChatList} from './ChatList';
export {Chip} from './Chip';
export {Columns} from './Columns';
export {Composer} from './Composer';
export {CountBadge} from './CountBadge';
export {
  confirm,
  offerSettings,
  showMenu,
  type MenuAction,
  type Question,
} from './dialogs';
export {EmptyState} from './EmptyState';
export {FieldBox} from './FieldBox';
export {FieldError} from './FieldError';
export {Header} from './Header';
export {HeaderBar} from './HeaderBar';
export {Icon, type IconName} from './Icon';
export {IconButton} from './IconButton';
export {Inline} from './Inline';
export {Input} from './Input';
export {LabelledInput} from './LabelledInput';
export {LegalLinks} from './LegalLinks';
export {LengthCounter} from './LengthCounter';
export {ListRow} from './ListRow';
export {Logo} from './Logo';
export {MapListSwitch, type MapOrList} from './MapListSwitch';
export {Notice, OfflineNotice} from './Notice';
export {PagedList} from './PagedList';
export {Picture, type PictureName} from './Picture';
export {Pin, pinFrame} from './Pin';
export {QueryFallback} from './QueryFallback';
export {RingedThumbnail} from './RingedThumbnail';
export {RowGroup, RowRule} from './RowGroup';
export {Screen} from './Screen';
export {ScrollBody} from './ScrollBody';
export {SearchField} from './SearchField';
export {SectionHeading} from './SectionHeading';
export {Segmented} from './Segmented';
export {ServerImage} from './ServerImage';
export {Sheet} from './Sheet';
export {Skeleton} from './Skeleton';
export {StatusBarHaze} from './StatusBarHaze';
export {SCENE, StreetScene} from './StreetScene';
export {TabHeader} from './TabHeader';
export {Text} from './Text';
export {TextField} from './TextField';
export {Pinned, PINNED_GROWTH, useLargeText} from './textSize';
export {Thumbnail} from './Thumbnail';
export {showToast} from './toasts';
export {ToggleRow} from './ToggleRow';
export {Touchable} from './Touchable';
