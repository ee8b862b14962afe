// Expo compiles a setting in only where its name is spelled out in full.
export const supabaseUrl: string = process.env.EXPO_PUBLIC_SUPABASE_URL ?? '';
export const supabaseKey: string = process.env.EXPO_PUBLIC_SUPABASE_KEY ?? '';

export const missingSettings: string[] = [
  ...(supabaseUrl ? [] : ['EXPO_PUBLIC_SUPABASE_URL']),
  ...(supabaseKey ? [] : ['EXPO_PUBLIC_SUPABASE_KEY']),
];
