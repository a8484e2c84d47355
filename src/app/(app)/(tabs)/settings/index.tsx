export { SettingsHome as default } from '@/components/settings/settings-home';
