import react from '@vitejs/plugin-react';
import { defineConfig } from 'vite';

// Libraries ship their browser code in .web.* files. src/ has none.
const extensions = ['.web.tsx', '.web.ts', '.web.js', '.mjs', '.tsx', '.ts', '.js', '.json'];

export default defineConfig({
  root: import.meta.dirname,
  plugins: [react()],
  define: { __DEV__: 'true', global: 'globalThis' },
  resolve: { alias: { 'react-native': 'react-native-web' }, extensions },
  optimizeDeps: { rolldownOptions: { resolve: { extensions } } },
});
