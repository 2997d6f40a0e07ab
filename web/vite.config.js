import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

export default defineConfig({
  plugins: [react()],
  // Fonts stay files, so that the content security policy need not allow data: fonts. Most of the one
  // script is time zone data, which every page needs.
  build: { assetsInlineLimit: 0, chunkSizeWarningLimit: 1600 },
  server: { proxy: { '/api': `http://127.0.0.1:${process.env.PORT ?? 3000}` } },
});
