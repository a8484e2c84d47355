import '@expo/metro-runtime';

import { parseApiUrl } from '@/lib/api-url';
import { registerApp } from '@/register-app';

import { browserAdapters } from './adapters';

// The end-to-end tests point one preview build at their own servers.
const apiUrl = localStorage.getItem('bugle.dev.apiUrl') ?? process.env.EXPO_PUBLIC_API_URL;

registerApp({ adapters: browserAdapters, apiUrl: parseApiUrl(apiUrl, { isHttpAllowed: true }) });
