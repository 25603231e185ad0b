export * from './dateTimeFormatter';
export * from './durations';
export * from './localDate';
export * from './parseDateTimeInput';
export * from './timeOfDay';
export * from './timeZone';
