import { registerRootComponent } from 'expo';
import { App } from './App';
import { crashReportSettings } from './src/api/settings';
import { startCrashReports } from './src/device/crashReports';
import { openNoticeInbox } from './src/stores/noticeInbox';

startCrashReports(crashReportSettings);
openNoticeInbox();
registerRootComponent(App);
