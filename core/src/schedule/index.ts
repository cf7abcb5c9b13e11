export * from './clockTime';
export * from './estimate';
export * from './routeClock';
export * from './timetable';
