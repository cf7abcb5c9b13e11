import { registerRootComponent } from 'expo';
import { App } from './app/App';
import { startCrashReports } from './src/services/crashReports';

startCrashReports();
registerRootComponent(App);
