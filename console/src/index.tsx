import { QueryClientProvider } from '@tanstack/react-query';
import { StrictMode } from 'react';
import { createRoot } from 'react-dom/client';
import { missingSettings } from './api/client';
import { queryClient } from './api/queryClient';
import { App } from './App';
import { Backdrop } from './components/Common/Backdrop';
import { MissingSettingsPage } from './pages/MissingSettingsPage';
import './index.css';

createRoot(document.getElementById('root')!).render(
  <StrictMode>
    <QueryClientProvider client={queryClient}>
      <Backdrop />
      {missingSettings.length > 0 ? <MissingSettingsPage names={missingSettings} /> : <App />}
    </QueryClientProvider>
  </StrictMode>,
);
