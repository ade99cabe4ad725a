export * from './layout';
export * from './metrics';
export * from './palette';
export * from './ThemeContext';
export * from './typography';
