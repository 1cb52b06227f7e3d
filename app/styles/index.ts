export type {ColorName, Tone} from './colors';
export {RADIUS, SHADOW, SPACE, TARGET} from './metrics';
export {makeStyles, useAppearance, useColors} from './theme';
export {TYPE, type TypeVariant} from './typography';
