import type { CrashReportSettings } from '../device/crashReports';

// Expo compiles a setting in only where its name is spelled out in full.
export const supabaseUrl: string = process.env.EXPO_PUBLIC_SUPABASE_URL ?? '';
export const supabaseKey: string = process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '';
export const supportEmail: string = process.env.EXPO_PUBLIC_SUPPORT_EMAIL ?? '';

export const crashReportSettings: CrashReportSettings = {
  key: process.env.EXPO_PUBLIC_BUGSNAG_KEY ?? '',
  notifyUrl: process.env.EXPO_PUBLIC_BUGSNAG_NOTIFY_URL ?? '',
  sessionsUrl: process.env.EXPO_PUBLIC_BUGSNAG_SESSIONS_URL ?? '',
};

export const missingSettings: string[] = [
  ...(supabaseUrl ? [] : ['EXPO_PUBLIC_SUPABASE_URL']),
  ...(supabaseKey ? [] : ['EXPO_PUBLIC_SUPABASE_KEY']),
];
