import tailwind from '@tailwindcss/vite';
import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  // With routes in the hash, this lets any folder of any static host serve the files.
  base: './',
  // The same two settings as the phone app, each by its whole name so that no other can be compiled in.
  envPrefix: ['EXPO_PUBLIC_SUPABASE_URL', 'EXPO_PUBLIC_SUPABASE_KEY'],
  plugins: [react(), tailwind()],
  // Every page needs React and Supabase's client, which are most of the one bundle.
  build: { chunkSizeWarningLimit: 700 },
});
