export {default as createStyles} from './createStyles';
export * from './metrics';
export * from './themes';
export {default as useTheme} from './useTheme';
