import type {ComponentType, ReactElement} from 'react';

/** What a folder under `components/` adds to the signed-in app. */
export interface AppFeature {
  /** The screen of its tab. */
  Tab?: ComponentType;
  /** Drawn on the corner of its tab's icon. */
  TabBadge?: ComponentType;
  /** A `Stack.Group` of its screens. */
  screens?: ReactElement;
  /** Renders nothing, and runs whichever screen is in front. */
  Effects?: ComponentType;
}
