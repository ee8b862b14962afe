import { registerRootComponent } from 'expo';
import { App } from './App';
import { crashReportSettings } from './src/api/settings';
import { startCrashReports } from './src/device/crashReports';

startCrashReports(crashReportSettings);
registerRootComponent(App);
