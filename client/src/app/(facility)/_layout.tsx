export { FacilityLayout as default } from '@/features/shell/layouts/FacilityLayout';

// A deep link opens on top of the tabs.
export const unstable_settings = { anchor: '(tabs)' };
